import { TimeoutError } from 'es-toolkit';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { createPdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const movePath = jest.fn();

function stallNextConversion() {
  generatePDF.mockReturnValueOnce(new Promise(jest.fn()));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.clearAllTimers();
  generatePDF.mockResolvedValue({ filePath: '/cache/PDF_8271.pdf' });
});

test('prints white A4 pages to the default directory', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createPdfRenderer({ movePath }).renderPdf('<p>Day</p>', '/cache/day.pdf');

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Day</p>',
    baseURL: 'file:///android_asset/fonts/',
    width: 595,
    height: 842,
    padding: 40,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('removes the CSS page margin on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createPdfRenderer({ movePath }).renderPdf('<p>Day</p>', '/cache/day.pdf');

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Day</p><style>@page { margin: 0; }</style>' }),
  );
});

test('moves the randomly named file to outputPath', async () => {
  await createPdfRenderer({ movePath }).renderPdf('<p>Day</p>', '/cache/day.pdf');

  expect(movePath).toHaveBeenCalledWith('/cache/PDF_8271.pdf', '/cache/day.pdf');
});

test('does not start a conversion while another is pending', async () => {
  const renderer = createPdfRenderer({ movePath });
  stallNextConversion();

  void renderer.renderPdf('<p>First</p>', '/cache/first.pdf');
  void renderer.renderPdf('<p>Second</p>', '/cache/second.pdf');
  await jest.advanceTimersByTimeAsync(29_999);

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('times out a stalled conversion after 30 s, which unblocks the next', async () => {
  const renderer = createPdfRenderer({ movePath });
  stallNextConversion();

  const results = Promise.allSettled([
    renderer.renderPdf('<p>First</p>', '/cache/first.pdf'),
    renderer.renderPdf('<p>Second</p>', '/cache/second.pdf'),
  ]);
  await jest.advanceTimersByTimeAsync(30_000);

  await expect(results).resolves.toEqual([
    { status: 'rejected', reason: expect.any(TimeoutError) },
    { status: 'fulfilled' },
  ]);
});
