@import '@fontsource-variable/inter/opsz.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* The same metrics on every computer; Inter is close to the iPhone's system font. */
body * {
  font-family: 'Inter Variable', 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif !important;
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input {
  outline: none;
}

.native-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
