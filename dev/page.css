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

/*
 * react-native-web positions every view, which gives each a layer, and Chromium hit-tests every
 * layer on each input, on screen or not. Inside a list's item, only an image, a pressed button and
 * an open dropdown need one. The item keeps its own, so that its painting is reused as a whole.
 */
[data-testid='line'],
[data-testid='order'] > *,
div[data-testid$='-row'] {
  &:not(:has([aria-expanded='true'])) :is(div, button):not([data-expoimage], :focus) {
    position: static;
    z-index: auto;
  }
}
[data-testid='line'] {
  overflow: clip;
}
/* A measured row. Not for lines: off screen, their figures would be missing from `innerText`. */
div[data-testid$='-row'] {
  content-visibility: auto;
  contain-intrinsic-height: auto 70px;
  overflow-clip-margin: 14px;
}

/*
 * Screens behind the open one. Left alone, the Tab key would reach a tab there, and a covered
 * screen would lose its layout, which going back has to redo.
 */
[aria-hidden='true']:has(h1) {
  display: flex !important;
  content-visibility: hidden;
}
/* When a new field takes the focus, Chromium is slow to pass over the fields in skipped content. */
[aria-hidden='true'][style*='display: none']:has(~ * input) {
  content-visibility: visible;
  visibility: hidden;
}
