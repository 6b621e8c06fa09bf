@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('../../assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-ExtraBold;
  src: url('../../assets/fonts/Figtree-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  overflow: hidden;
}
#app input,
#app textarea {
  outline: none;
}
#panel {
  display: none;
}
#panel,
dialog {
  font: 14px/20px Figtree-Regular;
}
dialog {
  max-width: 260px;
  border: 0;
  border-radius: 14px;
  white-space: pre-line;
}
dialog button {
  min-height: 44px;
  margin-right: 8px;
}

@media (min-width: 800px) {
  html {
    background: #dbe2ea;
  }
  body {
    position: relative;
    width: 390px;
    height: min(844px, 100% - 48px);
    margin: 24px;
    outline: 6px solid #0f172a;
  }
  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 422px;
    width: 340px;
    overflow-y: auto;
  }
  #panel h2 {
    margin: 16px 0 4px;
    font-size: 15px;
  }
  #panel ul {
    margin: 0;
    padding-left: 16px;
  }
  #panel label {
    display: block;
  }
}
