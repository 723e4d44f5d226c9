import { COLORS, TONES } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import type { Html } from './html';

const colors = COLORS.light;

const FONT_FACES = [
  { family: 'Text', weight: 400, fontName: fonts.regular },
  { family: 'Text', weight: 600, fontName: fonts.semiBold },
  { family: 'Text', weight: 700, fontName: fonts.bold },
  { family: 'Figures', weight: 400, fontName: fonts.mono },
  { family: 'Figures', weight: 700, fontName: fonts.monoBold },
];

// With `swap`, a page that is printed before a font has loaded uses the system font.
const fontRules = FONT_FACES.map(
  ({ family, weight, fontName }) => `@font-face {
    font-family: ${family}; font-weight: ${weight}; font-display: swap;
    src: local('${fontName}'), url('${fontName}.ttf');
  }`,
);

const toneRules = Object.entries(TONES.light).map(
  ([tone, { icon, container }]) => `.${tone} { --tone: ${icon}; --tone-container: ${container}; }`,
);

// Whatever can span pages uses block layout, because WebKit cuts flex items through a line of text.
const layoutRules = `
  @page {
    size: A4; margin: 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt Figures, monospace; color: ${colors.textTertiary};
    }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 10.5pt/1.45 Text, system-ui, sans-serif; color: ${colors.textPrimary};
    font-variant-ligatures: none; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  .mono { font: 9pt/1.5 Figures, ui-monospace, monospace; }
  .accent { color: ${colors.accent}; }
  .caption { font-size: 9pt; color: ${colors.textTertiary}; }
  .split { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; }

  header {
    margin-bottom: 22pt; padding: 18pt 22pt 20pt;
    border-radius: 18pt; background: ${colors.background};
  }
  .label { color: ${colors.accentText}; text-transform: lowercase; }
  header .brand { font-size: 13pt; letter-spacing: -0.3pt; }
  header .summary { color: ${colors.textSecondary}; }
  h1 { margin: 14pt 0 6pt; font-size: 27pt; line-height: 1.15; letter-spacing: -0.7pt; }

  article {
    margin-left: 72pt; padding: 0 0 18pt 18pt;
    border-left: 1.5pt solid ${colors.border}; break-inside: avoid;
  }
  article.long { break-inside: auto; }
  article:last-of-type { border-left-color: transparent; }
  .heading { position: relative; break-inside: avoid; }
  .long .heading { break-after: avoid; }
  .heading::before {
    content: ''; position: absolute; top: 0; left: -27.75pt; width: 8pt; height: 8pt;
    border: 5pt solid var(--tone-container); border-radius: 50%; background: var(--tone);
  }
  .time {
    float: left; width: 56pt; margin: 2pt 0 0 -92pt; font-size: 10pt;
    font-weight: 700; text-align: right; white-space: nowrap;
  }
  .time p + p { font-weight: 400; color: ${colors.textSecondary}; }
  h2 { font-size: 14.5pt; line-height: 18pt; letter-spacing: -0.2pt; }
  .details { margin-top: 4pt; flex-wrap: wrap; row-gap: 4pt; }
  .badge {
    display: inline-block; margin-right: 4pt; padding: 1.5pt 8pt; border-radius: 9pt;
    font-size: 8.5pt; font-weight: 600; color: var(--tone); background: var(--tone-container);
  }
  .amount { margin-left: 4pt; font-weight: 700; color: ${colors.textPrimary}; }

  ol { margin-top: 8pt; list-style: none; counter-reset: destination; }
  li { margin-top: 5pt; padding-left: 22pt; counter-increment: destination; break-inside: avoid; }
  li::before {
    content: counter(destination); float: left; width: 15pt; margin-left: -22pt; border-radius: 50%;
    font-size: 8pt; font-weight: 700; line-height: 15pt; text-align: center;
    color: ${colors.onAccent}; background: ${colors.accent};
  }
  ul { margin-top: 8pt; list-style: none; }
  ul li::before {
    content: ''; width: 10pt; height: 10pt; margin: 1.5pt 0 0 -20.5pt;
    border: 1pt solid ${colors.textTertiary}; background: none;
  }
  ul .caption { margin-left: 4pt; }
  h3 { font-size: inherit; font-weight: 600; }
  .notes {
    margin-top: 9pt; padding: 9pt 12pt; border-radius: 10pt;
    white-space: pre-wrap; orphans: 3; widows: 3;
    font-size: 10pt; color: ${colors.textSecondary}; background: ${colors.surfaceVariant};
    -webkit-box-decoration-break: clone; box-decoration-break: clone;
  }

  .overview { margin: -8pt 0 18pt; }
  .day { padding: 10pt 0 12pt; border-top: 1pt solid ${colors.border}; break-inside: avoid; }
  .day.filled { break-after: avoid; }
  .day h3 { flex-shrink: 0; font-size: 12pt; }
  .day .label { margin-right: 6pt; }
  .day .caption { text-align: right; }

  footer {
    padding: 14pt 22pt; border-radius: 18pt; break-inside: avoid; break-before: avoid;
    color: ${colors.accentText}; background: ${colors.accentContainer};
  }
  footer .caption { color: inherit; }
  .total {
    font-size: 16pt; font-weight: 700; line-height: 1.25;
    text-align: right; white-space: nowrap;
  }
`;

export const STYLE_ELEMENT: Html = {
  markup: `<style>${[...fontRules, ...toneRules, layoutRules].join('\n')}</style>`,
};
