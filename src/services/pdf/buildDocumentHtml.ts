import { i18n } from '../../i18n/instance';
import type { Language } from '../../i18n/resources';
import { html, type Html } from './html';
import { STYLE_ELEMENT } from './styleElement';

interface DocumentHeader {
  /** The title in the file's metadata. */
  documentTitle: string;
  label: string;
  title: string;
  summary: string;
}

export function buildDocumentHtml(
  language: Language,
  { documentTitle, label, title, summary }: DocumentHeader,
  content: Html,
): string {
  const t = i18n.getFixedT(language);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${documentTitle}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div class="split">
            <p class="mono label">${label}</p>
            <b class="brand">${t('appName')}<span class="accent">.</span></b>
          </div>
          <h1>${title}<span class="accent">.</span></h1>
          <p class="mono summary">${summary}</p>
        </header>
        ${content}
      </body>
    </html>`.markup;
}
