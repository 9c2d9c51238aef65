@font-face {
  font-family: Roboto-Light;
  src: url('../src/assets/typeface/fonts/Roboto-Light.ttf');
  font-display: swap;
}
@font-face {
  font-family: Roboto-Regular;
  src: url('../src/assets/typeface/fonts/Roboto-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../src/assets/typeface/fonts/Roboto-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../src/assets/typeface/fonts/Roboto-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: GiedraGlyphs;
  src: url('../src/assets/typeface/fonts/GiedraGlyphs.ttf?inline');
  font-display: block;
}
[data-glyph]::before {
  content: attr(data-glyph);
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: clip;
}
