@font-face {
  font-family: 'Rubik-Medium';
  src: url('@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf');
}

@font-face {
  font-family: 'Icons';
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
}

.glyph {
  flex: none;
  width: 1em;
  font-family: 'Icons';
  line-height: 1;
  user-select: none;
}

.glyph::before {
  content: attr(data-glyph);
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  background: #050f77;
}

#root {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* On a wide screen the app keeps a phone's shape. */
@media (min-width: 600px) and (min-height: 500px) {
  #root {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 8px solid #15161c;
    border-radius: 28px;
  }
}
