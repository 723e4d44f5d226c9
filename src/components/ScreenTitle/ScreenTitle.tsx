import { AppText } from '../AppText';

export interface ScreenTitleProps {
  title: string;
  variant?: 'display' | 'title' | 'sheetTitle' | 'heading';
}

const ENDS_WITH_PUNCTUATION = /[.!?…。！？]$/;

/** A heading followed by the accent full stop, which screen readers skip. */
export function ScreenTitle({ title, variant = 'title' }: ScreenTitleProps) {
  return (
    <AppText role="heading" aria-label={title} variant={variant}>
      {title}
      {!ENDS_WITH_PUNCTUATION.test(title) && (
        <AppText variant={variant} color="accent">
          .
        </AppText>
      )}
    </AppText>
  );
}
