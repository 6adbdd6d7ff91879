@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
}
body {
  background: #d6d3d1;
}
#root {
  display: flex;
  background: #f5f3f0;
}

/* Wider than a tablet, the app keeps a phone's width. */
@media (min-width: 800px) {
  #root {
    width: 430px;
  }
}
