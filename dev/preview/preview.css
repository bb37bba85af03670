@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf');
}

body {
  background: #05080a;
  display: grid;
  height: 100dvh;
  margin: 0;
  place-items: center;
}

#phone {
  display: flex;
  height: min(844px, 100dvh);
  outline: 1px solid #26313a;
  overflow: clip;
  width: min(390px, 100vw);
}

#phone * {
  scrollbar-width: none;
}

#phone :is(input, textarea) {
  outline: none;
}
