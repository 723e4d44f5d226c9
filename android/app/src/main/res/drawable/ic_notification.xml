<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M8.27 18.63L4.05 18.63L1.00 5.11L4.22 5.11L6.22 16.11L6.45 16.11L8.82 5.11L12.57 5.11L14.95 16.11L15.20 16.11L17.20 5.11L20.26 5.11L17.16 18.63L13.04 18.63L10.75 7.63L10.57 7.63L8.27 18.63ZM21.05 18.89L21.05 18.89Q20.09 18.89 19.61 18.48Q19.13 18.07 19.13 17.21L19.13 17.21Q19.13 16.33 19.61 15.92Q20.09 15.51 21.05 15.51L21.05 15.51Q22.04 15.51 22.52 15.92Q23 16.33 23 17.21L23 17.21Q23 18.89 21.05 18.89Z" />
</vector>
