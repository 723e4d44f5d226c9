:root {
  --page-color: #cfd6d2;
  --background-color: #eef2f0;
  --text-color: #17201c;
  --accent-color: #0a7d56;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page-color: #262d2f;
    --background-color: #121618;
    --text-color: #eef2f0;
    --accent-color: #45c492;
  }
}

html {
  display: flex;
  height: 100%;
  background: var(--page-color);
  /* Phones position glyphs at fractional offsets; desktop hinting would change the line breaks. */
  text-rendering: geometricPrecision;
  touch-action: manipulation;
}

/* The body is the phone's screen. Containment keeps fixed-position overlays inside it. */
body {
  width: 100%;
  height: 100%;
  margin: auto !important;
  background: var(--background-color);
  contain: strict;
  user-select: none;
}

@media (min-width: 600px) and (hover: hover) {
  body {
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 28px;
    box-shadow:
      0 0 0 8px #0b0e0f,
      0 24px 64px rgb(0 0 0 / 30%);
  }
}

* {
  scrollbar-width: none;
}

/* A native text input has no focus ring; the app's fields draw their own. */
input,
textarea {
  outline: none;
}

/* Chromium scrolls even `overflow: hidden` to a focused input, which displaces a rising sheet. */
div[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

#launch-screen {
  margin: auto;
  padding: 24px;
  color: var(--text-color);
  text-align: center;
}

#launch-screen .wordmark {
  font: 44px BricolageGrotesque-Bold;
  letter-spacing: -1px;
}

#launch-screen .wordmark span {
  color: var(--accent-color);
}

#launch-status {
  min-height: 2lh;
  font: 13px/18px JetBrainsMono-Regular;
}
