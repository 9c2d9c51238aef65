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
/* A window wider than a tablet's shows the app at a phone's width. */
@media (min-width: 900px) {
  body {
    background: #e4e6eb;
  }
  #root {
    width: 420px;
    margin: auto;
    box-shadow: 0 0 0 1px #8d94a566;
  }
}
@media (min-width: 900px) and (prefers-color-scheme: dark) {
  body {
    background: #191b22;
  }
}
[data-testid='hourly-strip'] {
  cursor: grab;
  user-select: none;
}
