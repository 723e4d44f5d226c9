import { escape } from 'es-toolkit';

/** Markup that `html` inserts without escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | Html[] | false | null;

function toMarkup(value: HtmlValue): string {
  if (!value) {
    return '';
  }
  if (typeof value === 'string') {
    return escape(value);
  }
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/**
 * A template tag that escapes every interpolated string, and omits `false` and `null`. Prettier and
 * editors recognize embedded HTML by this name.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
