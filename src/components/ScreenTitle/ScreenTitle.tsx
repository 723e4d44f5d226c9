import { AppText } from '../AppText';

export interface ScreenTitleProps {
  title: string;
  variant?: 'display' | 'title' | 'sheetTitle' | 'heading';
}

/** Titles are large already. Above this scale, they would break inside a word. */
const TITLE_MAX_FONT_SCALE = 1.4;
const ENDS_WITH_PUNCTUATION = /[.!?…。！？]$/;

/** A heading followed by the accent full stop, which screen readers skip. */
export function ScreenTitle({ title, variant = 'title' }: ScreenTitleProps) {
  const textProps = { variant, maxFontSizeMultiplier: TITLE_MAX_FONT_SCALE };
  return (
    <AppText role="heading" aria-label={title} {...textProps}>
      {title}
      {!ENDS_WITH_PUNCTUATION.test(title) && (
        <AppText {...textProps} color="accent">
          .
        </AppText>
      )}
    </AppText>
  );
}
