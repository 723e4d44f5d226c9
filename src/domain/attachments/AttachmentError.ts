export type AttachmentFailureCode = 'tooMany' | 'tooLarge' | 'unsupportedType' | 'unreadable';

/** Refuses a file for a reason that the user can be told. */
export class AttachmentError extends Error {
  override name = 'AttachmentError';
  readonly code: AttachmentFailureCode;

  constructor(code: AttachmentFailureCode, message: string) {
    super(message);
    this.code = code;
  }
}
