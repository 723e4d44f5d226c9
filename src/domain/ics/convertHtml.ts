import { memoize } from 'es-toolkit';
import { compile } from 'html-to-text';

import { textSchema } from '../validation';

const ELEMENT_NAMES = [
  'a|b|blockquote|body|br|center|code|div|em|font|h[1-6]|head|hr|html|html-blob|i|img|li|meta|o:p',
  'ol|p|pre|s|script|small|span|strong|style|sub|sup|table|tbody|td|th|thead|title|tr|u|ul|wbr',
  'article|aside|caption|del|figcaption|figure|footer|header|iframe|ins|section|tfoot',
].join('|');

/** A closing tag, a line break, or an opening tag with an attribute. */
const MARKUP_PATTERN = new RegExp(
  `<(?:/(?:${ELEMENT_NAMES})>|br(?:\\s[^<>]*)?/?>|(?:${ELEMENT_NAMES}) [\\w-]+=)`,
  'i',
);
/** No other opening tag is enough, because plain text can say "Gate <A>" or "Enter <code>". */
const UNCLOSED_BLOCK_PATTERN = /<(?:p|div|li|hr)>/;
const ENTITY_PATTERN = /&(?:#\d{1,7}|#x[\da-f]{1,6}|[a-z][a-z\d]{1,8});/gi;
/** A style sheet, or any tag but that of a link, whose URL the text keeps. */
const INVISIBLE_MARKUP_PATTERN = /<style\b[^<]*|<(?!a\s)[^<>]*>/gi;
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

export function isHtml(text: string): boolean {
  return text.includes('<') && (MARKUP_PATTERN.test(text) || UNCLOSED_BLOCK_PATTERN.test(text));
}

/** Converts `html` to text with its line breaks and URLs. */
export function convertHtml(html: string): string {
  return textSchema.parse(convertMarkup(html.replace(LITERAL_BRACKET_PATTERN, '&lt;')));
}

/** Approximates the length of `convertHtml`'s result, in a small fraction of its time. */
export function stripTags(html: string): string {
  return html.replace(INVISIBLE_MARKUP_PATTERN, '');
}

const decodeEntity = memoize((entity: string) => convertHtml(entity) || ' ');

/** Web sites write entities such as `&amp;` into plain text. */
export function decodeEntities(text: string): string {
  return text.includes('&') ? text.replace(ENTITY_PATTERN, decodeEntity) : text;
}
