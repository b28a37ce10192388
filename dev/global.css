/* The weight range stops the browser from synthesizing a bolder face. */
@font-face {
  font-family: Figtree-Medium;
  font-weight: 100 900;
  src: url('../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  font-weight: 100 900;
  src: url('../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-ExtraBold;
  font-weight: 100 900;
  src: url('../src/assets/fonts/Figtree-ExtraBold.ttf');
}

body {
  --screen-height: 100dvh;
  --screen-margin: 0px;
  --wallpaper: linear-gradient(170deg, #0f6f69, #0b2a22);
  margin: 0;
  overflow: hidden;
  background: #e3e9e4;
  font-family: Figtree-Medium, sans-serif;
  -webkit-font-smoothing: antialiased;
}

body:has(.preview-with-panel) {
  --screen-margin: max(20px, round(down, (100dvh - 844px) / 2, 1px));
  --screen-height: calc(100dvh - 2 * var(--screen-margin));
}

.preview {
  display: flex;
  justify-content: safe center;
  gap: 32px;
  height: 100dvh;
}

.preview-with-panel {
  padding-inline: 24px;
  overflow-x: auto;
}
