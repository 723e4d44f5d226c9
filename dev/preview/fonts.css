@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../../assets/fonts/BricolageGrotesque-Medium.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* The browser would draw the Japanese text of a bold family in the regular weight. */
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6'), local('Yu Gothic Bold');
  unicode-range: U+3000-30FF, U+4E00-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6'), local('Yu Gothic Bold');
  unicode-range: U+3000-30FF, U+4E00-9FFF, U+FF00-FFEF;
}
