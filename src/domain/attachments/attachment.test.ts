import { createPhotoFileNames } from '../photos/photo';
import {
  attachmentSchema,
  createAttachmentFileName,
  createAttachmentName,
  isAttachmentFile,
} from './attachment';

describe('createAttachmentName', () => {
  test.each([
    ['Hotel booking.PDF', 'Hotel booking'],
    ['Train 30.01.2027', 'Train 30.01.2027'],
    ['ライブ.png'.normalize('NFD'), 'ライブ'],
    [' .png', 'Ticket'],
    [null, 'Ticket'],
  ])('names the file %p %p', (fileName, expectedName) => {
    expect(createAttachmentName(fileName, 'Ticket', [])).toBe(expectedName);
  });

  test('appends the lowest unused number to defaultName', () => {
    const otherAttachments = [{ name: 'Ticket' }, { name: 'Ticket 3' }];

    expect(createAttachmentName(null, 'Ticket', otherAttachments)).toBe('Ticket 2');
  });

  test('truncates a long file name to a valid name', () => {
    const name = createAttachmentName(`${'🎫'.repeat(120)}.png`, 'Ticket', []);

    expect(attachmentSchema.shape.name.parse(name)).toBe('🎫'.repeat(100));
  });
});

test('isAttachmentFile matches the file of an attachment and neither file of a photo', () => {
  const fileNames = [
    createAttachmentFileName('a', 'image/jpeg'),
    ...Object.values(createPhotoFileNames('b')),
  ];

  expect(fileNames.filter(isAttachmentFile)).toEqual(['a-ticket.jpeg']);
});
