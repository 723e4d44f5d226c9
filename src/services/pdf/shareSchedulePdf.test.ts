import { createTestContext } from '../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { setTimeZone, TEST_TIME_ZONES } from '../../../test/support/timeZones';
import { createFormatter } from '../../i18n/formatter';
import { shareSchedulePdf } from './shareSchedulePdf';

const REQUEST = { date: '2027-06-01', formatter: createFormatter('en', buildDeviceLocale()) };

test.each(TEST_TIME_ZONES)('names the file by its date in %s', async timeZone => {
  setTimeZone(timeZone);
  const context = await createTestContext();

  await shareSchedulePdf(context, REQUEST);

  expect(context.fileExchange.sharedFiles).toEqual([
    { path: expect.stringMatching(/\/schedule-2027-06-01\.pdf$/), mimeType: 'application/pdf' },
  ]);
});

test('renders only after the ad has ended', async () => {
  const steps = [];
  const context = await createTestContext();
  jest.spyOn(context.adGate, 'showIfDue').mockImplementation(async () => {
    await new Promise(setImmediate);
    steps.push('ad');
  });
  jest.spyOn(context.pdfRenderer, 'renderPdf').mockImplementation(async (html, outputPath) => {
    steps.push('document');
    await context.fileStorage.writeText(outputPath, html);
  });

  await shareSchedulePdf(context, REQUEST);

  expect(steps).toEqual(['ad', 'document']);
});

test('shares the PDF when the ad fails', async () => {
  const context = await createTestContext();
  jest.spyOn(context.adGate, 'showIfDue').mockRejectedValue(new Error('no fill'));

  expect(await shareSchedulePdf(context, REQUEST)).toBe(true);
});
