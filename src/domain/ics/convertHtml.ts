import { compile } from 'html-to-text';

const ELEMENT_NAMES = [
  'a|b|blockquote|body|br|center|code|div|em|font|h[1-6]|head|hr|html|html-blob|i|img|li|meta|o:p',
  'ol|p|pre|s|script|small|span|strong|style|sub|sup|table|tbody|td|th|thead|title|tr|u|ul|wbr',
  'article|aside|caption|del|figcaption|figure|footer|header|iframe|ins|section|tfoot',
].join('|');

/** An opening tag is not enough, because plain text can say "Gate <A>". */
const MARKUP_PATTERN = new RegExp(`</(?:${ELEMENT_NAMES})>|<br(?:\\s[^<>]*)?/?>`, 'i');
/** The `<` of `<VIP>` or `<https://example.com>`, which a parser would take for a tag. */
const LITERAL_BRACKET_PATTERN = new RegExp(`<(?!!|/?(?:${ELEMENT_NAMES})[\\s/>])`, 'gi');

const MAX_ELEMENT_DEPTH = 100;

const convertMarkup = compile({
  wordwrap: false,
  // Google Calendar mixes tags with plain line breaks.
  preserveNewlines: true,
  limits: { maxDepth: MAX_ELEMENT_DEPTH },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    ...['td', 'th'].map(selector => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...[1, 2, 3, 4, 5, 6].map(level => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
});

/** Converts HTML to text with its line breaks and URLs. Plain text is returned unchanged. */
export function convertHtml(text: string): string {
  return MARKUP_PATTERN.test(text)
    ? convertMarkup(text.replace(LITERAL_BRACKET_PATTERN, '&lt;'))
    : text;
}
