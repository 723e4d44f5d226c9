import { MAX_LABEL_LENGTH } from '../budget/budgetItem';
import { MAX_DESTINATION_NAME_LENGTH } from '../destinations/destination';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../events/event';
import { MAX_TAG_NAME_LENGTH } from '../tags/tag';
import { truncateText } from '../text';
import type { IssueReason } from './issues';

const MAX_LENGTHS = {
  title: MAX_TITLE_LENGTH,
  notes: MAX_NOTES_LENGTH,
  tag: MAX_TAG_NAME_LENGTH,
  location: MAX_DESTINATION_NAME_LENGTH,
  label: MAX_LABEL_LENGTH,
};

/** Truncates the texts of one imported event, and collects a reason for each truncated field. */
export class TextLimiter {
  readonly reasons = new Set<IssueReason>();

  limitText(field: keyof typeof MAX_LENGTHS, text: string, maxLength = MAX_LENGTHS[field]): string {
    const truncatedText = truncateText(text, maxLength);
    if (truncatedText !== text) {
      this.reasons.add(`${field}TooLong`);
    }
    return truncatedText.trimEnd();
  }
}
