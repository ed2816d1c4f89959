@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

/* A phone falls back to a system font for Devanagari, which the host may lack. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  unicode-range: U+0900-097F;
  src: url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  unicode-range: U+0900-097F;
  src: url('@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  unicode-range: U+0900-097F;
  src: url('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  unicode-range: U+0900-097F;
  src: url('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf');
}
