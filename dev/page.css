@font-face {
  font-family: Bitter-Bold;
  src: url('../src/assets/fonts/Bitter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  background: #33271b;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone's width, in the middle of a wider window. */
#root {
  color: #f5ecdc;
  display: flex;
  flex-direction: column;
  font-family: sans-serif;
  height: 100%;
  justify-content: center;
  margin: 0 auto;
  max-width: 412px;
}
