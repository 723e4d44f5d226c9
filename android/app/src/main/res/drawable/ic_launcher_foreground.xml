<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M47.51 66.95L39.27 66.95L33.30 40.53L39.59 40.53L43.51 62.03L43.95 62.03L48.59 40.53L55.92 40.53L60.57 62.03L61.05 62.03L64.97 40.53L70.94 40.53L64.89 66.95L56.84 66.95L52.36 45.45L52.00 45.45L47.51 66.95ZM72.50 67.47L72.50 67.47Q70.61 67.47 69.67 66.67Q68.73 65.87 68.73 64.19L68.73 64.19Q68.73 62.47 69.67 61.67Q70.61 60.87 72.50 60.87L72.50 60.87Q74.42 60.87 75.36 61.67Q76.30 62.47 76.30 64.19L76.30 64.19Q76.30 67.47 72.50 67.47Z" />
</vector>
