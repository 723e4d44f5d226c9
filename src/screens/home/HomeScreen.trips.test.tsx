import { screen } from '@testing-library/react-native';

import { expectText, pressControl } from '../../../test/screens/controls';
import { expectCardTitles, findCard, typeSearch } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { seedChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedTwoCurrencyTrip } from '../../../test/support/rates';

let context;
let activityId;

beforeEach(async () => {
  context = await createTestContext();
  activityId = (await seedTwoCurrencyTrip(context)).yenActivityId;
});

async function openWant() {
  await renderApp(context);
  await pressControl('tab', 'Want');
}

test('the card of a trip counts its activities', async () => {
  await openWant();

  expect(await findCard('Spring in Kyoto')).toHaveTextContent(/2 activities/);
});

test('the card of a trip names the amount that has no rate', async () => {
  await openWant();

  expect(await findCard('Spring in Kyoto')).toHaveTextContent(
    /£1,640.00 of £4,000.00.*¥168,650 without a rate/,
  );
});

test('the card of a trip shows the deadline of an activity', async () => {
  await seedChecklist(context, activityId, [{ text: 'Reserve', dueDate: '2027-01-10' }]);

  await openWant();

  expect(await findCard('Spring in Kyoto')).toHaveTextContent(/Reserve.*due tomorrow/);
});

test('the card of a matching activity names its trip', async () => {
  await openWant();

  await typeSearch('tea');

  expect(await findCard('Tea ceremony')).toHaveTextContent(/Part of Spring in Kyoto/);
});

test('a past activity has no "Past" banner', async () => {
  context.clock.setCurrentTime('2027-05-01T09:00');
  await openWant();
  await expectText('Past — move to Went?');

  await typeSearch('tea');

  await expectCardTitles(['Tea ceremony']);
  expect(screen.queryByText('Past — move to Went?')).not.toBeOnTheScreen();
});
