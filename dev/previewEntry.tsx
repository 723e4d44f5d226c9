import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { i18n } from '../src/i18n';
import { NotificationBanner } from './adapters/NotificationBanner';
import { FakeAdOverlay } from './ads';
import { createPreviewDependencies } from './preview/createPreviewDependencies';
import { enableTouchDrag } from './preview/enableTouchDrag';
import { keepFocusAfterSubmit } from './preview/keepFocusAfterSubmit';
import { parsePreviewOptions } from './preview/previewOptions';
import { openPreviewStore } from './preview/previewStore';
import { seedPreviewData } from './sampleData/seedPreviewData';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
}

function showLaunchStatus(text: string): void {
  getElement('launch-status').textContent = text;
}

/** A phone has its fonts before the first layout, so text is never measured in a fallback font. */
async function loadFonts(): Promise<void> {
  // A face that refers to a system font rejects when that font is not installed.
  await Promise.allSettled([...document.fonts].map(fontFace => fontFace.load()));
}

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  const [store] = await Promise.all([openPreviewStore(options), loadFonts()]);
  const dependencies = await createPreviewDependencies(options, store);
  if (!store.isSeeded && options.data !== 'empty') {
    showLaunchStatus('Adding sample events…');
    await seedPreviewData(dependencies, options.data, options);
  }
  await store.markSeeded();

  // The screenshot specs reach loading and error states by replacing methods of these adapters.
  Object.assign(window, { previewDependencies: dependencies });
  enableTouchDrag();
  keepFocusAfterSubmit();
  // The document's language selects the Japanese forms of the fallback font's glyphs.
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  createRoot(getElement('root')).render(
    <>
      <App dependencies={dependencies} />
      <FakeAdOverlay adGate={dependencies.adGate} />
      <NotificationBanner notifier={dependencies.notifier} />
    </>,
  );
}

startPreview().catch((error: unknown) => {
  showLaunchStatus(`The preview could not start. ${String(error)}`);
  reportError(error);
});
