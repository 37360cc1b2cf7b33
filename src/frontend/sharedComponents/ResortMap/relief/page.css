@font-face {
  font-family: 'Rubik-Medium';
  src: url('@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf');
}

/* A long press belongs to the map, and selects no text or picture. */
html {
  overflow: hidden;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  position: fixed;
  inset: 0;
}
