body {
  --inset-top: 54px;
  --inset-bottom: 28px;
}

/*
 * A page cannot set env(safe-area-inset-*), so this overrides the element that
 * reads it. The insets are measured from the edges of the window.
 */
body:has(.system-bars) > [style*='safe-area-inset-top'] {
  padding-top: calc(var(--screen-margin) + var(--inset-top)) !important;
  padding-bottom: calc(var(--screen-margin) + var(--inset-bottom)) !important;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  height: var(--screen-height);
  margin-top: var(--screen-margin);
  overflow: clip;
  isolation: isolate;
}

.preview-with-panel .phone {
  width: 390px;
  border-radius: 48px;
  box-shadow:
    0 0 0 8px #111827,
    0 20px 48px rgb(17 24 39 / 30%);
}

.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

/* On a phone, a multiline field grows with its text and an icon never shrinks. */
.phone textarea {
  field-sizing: content;
}

.phone svg {
  flex-shrink: 0;
}

.system-bars {
  position: absolute;
  inset: 0;
  z-index: 1;
  color: light-dark(#111827, #f9fafb);
  color-scheme: light dark;
  pointer-events: none;
}

.system-bars[data-theme='light'] {
  color-scheme: light;
}

.system-bars[data-theme='dark'] {
  color-scheme: dark;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 32px 0 40px;
}

/* Generated content keeps the time out of the tests' text queries. */
.status-bar::before {
  flex: 1;
  font:
    16px Figtree-SemiBold,
    sans-serif;
  content: attr(data-time);
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentcolor;
}

.home-screen {
  flex: 1;
  padding: 84px 28px;
  background: var(--wallpaper);
}

.home-screen button {
  display: grid;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  color: #fff;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}

.home-screen img {
  width: 48px;
  padding: 8px;
  border-radius: 16px;
  background: #d1fae5;
}
