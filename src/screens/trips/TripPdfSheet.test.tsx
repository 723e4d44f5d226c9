import { expectText, pressButton } from '../../../test/screens/controls';
import { openTripDetail } from '../../../test/screens/tripActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedActivity, seedTrip } from '../../../test/support/trips';

test.each([
  ['Whole trip, 2–6 Apr 2027', '/trip-2027-04-02.pdf'],
  ['Sat 3 Apr, Day 2', '/schedule-2027-04-03.pdf'],
])('"%s" shows an ad and shares %s', async (label, fileName) => {
  const context = await createTestContext();
  const adSpy = jest.spyOn(context.adGate, 'showIfDue');
  await seedActivity(context, await seedTrip(context));
  await openTripDetail(context);

  await pressButton('PDF');
  await pressButton(label);

  await expectText('PDF shared');
  expect(adSpy).toHaveBeenCalledTimes(1);
  expect(context.fileExchange.sharedFiles).toMatchObject([
    { path: expect.stringContaining(fileName) },
  ]);
});
