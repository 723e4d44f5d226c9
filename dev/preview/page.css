:root {
  --frame-color: #0b0e0f;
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
    --frame-margin: max(20px, (100vh - 844px) / 2);
    width: 390px;
    height: calc(100% - 2 * var(--frame-margin));
    border-radius: 40px;
    box-shadow:
      0 0 0 8px var(--frame-color),
      0 24px 64px rgb(0 0 0 / 30%);
  }

  /* The camera cutout. */
  body::after {
    content: '';
    position: fixed;
    inset: 8px calc(50% - 40px) auto;
    height: 20px;
    border-radius: 10px;
    background: var(--frame-color);
  }

  /* Touch coordinates count from the window's corner, not from the frame's. */
  [data-testid='double-tap-overlay'] {
    translate: calc((390px - 100vw) / 2) calc(-1 * var(--frame-margin));
  }

  /* A desktop has no safe area. These insets of the frame count from the window's edges. */
  body > div[style*='safe-area-inset'] {
    padding: calc(var(--frame-margin) + 30px) 0 calc(var(--frame-margin) + 20px) !important;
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

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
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
