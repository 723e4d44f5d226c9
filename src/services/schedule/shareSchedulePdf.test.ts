import { createTestContext } from '../../../test/support/createTestContext';
import { setTimeZone, TEST_TIME_ZONES } from '../../../test/support/timeZones';
import { shareSchedulePdf } from './shareSchedulePdf';

const REQUEST = { date: '2027-06-01', buildHtml: () => '<p>Day</p>' };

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

  await shareSchedulePdf(context, {
    ...REQUEST,
    buildHtml: () => {
      steps.push('document');
      return '';
    },
  });

  expect(steps).toEqual(['ad', 'document']);
});

test('shares the PDF when the ad fails', async () => {
  const context = await createTestContext();
  jest.spyOn(context.adGate, 'showIfDue').mockRejectedValue(new Error('no fill'));

  expect(await shareSchedulePdf(context, REQUEST)).toBe(true);
});
