import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** Null unless `text` is an `http` or `https` link. */
  url: string | null;
}

const WEB_SCHEME = /^https?:\/\//i;
/**
 * Japanese has no space after a link, and linkifyjs would include the rest of the sentence. A link
 * therefore ends before full-width punctuation, and before hiragana that follows a Latin word.
 */
const JAPANESE_LINK_BOUNDARY = /(?=[、。「」『』【】（）！？，])|(?<=[a-z\d])(?=[ぁ-ん])/i;

/** The texts of the segments join to `text`. */
export function splitTextByLinks(text: string): TextSegment[] {
  return text
    .split(JAPANESE_LINK_BOUNDARY)
    .flatMap(part => tokenize(part))
    .map(token => {
      const tokenText = token.toString();
      const isWebLink = token.isLink && WEB_SCHEME.test(tokenText);
      // Android matches a scheme only in lower case.
      const url = isWebLink ? tokenText.replace(WEB_SCHEME, scheme => scheme.toLowerCase()) : null;
      return { text: tokenText, url };
    });
}
