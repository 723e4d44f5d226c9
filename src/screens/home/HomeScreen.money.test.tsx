import { screen } from '@testing-library/react-native';

import { buildBudgetItem } from '../../../test/builders/events';
import { expectText, pressControl } from '../../../test/screens/controls';
import { expectCardTitles, findCard, typeSearch } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedMonthlyBudget, seedRate, seedTwoCurrencyTrip } from '../../../test/support/rates';
import { seedEvent } from '../../../test/support/seedData';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function openWantList() {
  await renderApp(context);
  await pressControl('tab', 'Want');
}

describe("a trip's card", () => {
  test('shows the converted total', async () => {
    await seedRate(context, (await seedTwoCurrencyTrip(context)).tripId);

    await openWantList();

    await expectText('≈ £2,530.47 of £4,000.00');
  });

  test('names the amount that has no rate', async () => {
    await seedTwoCurrencyTrip(context);

    await openWantList();

    await expectText('£1,640.00 of £4,000.00');
    await expectText('¥168,650 without a rate');
  });
});

describe('the monthly budget', () => {
  beforeEach(() => seedMonthlyBudget(context));

  function seedCost(eventOverrides, itemOverrides) {
    const budgetItems = [buildBudgetItem(itemOverrides)];
    return seedEvent(context, { list: 'want', date: '2027-02-05', budgetItems, ...eventOverrides });
  }

  async function seedFebruary() {
    await seedCost({ title: 'Snow Festival' }, { budgetMinor: 82000, actualMinor: 31000 });
    await seedCost({ title: 'Pottery class' }, { budgetMinor: 2500 });
  }

  test('shows what is spent, planned and left under the month header', async () => {
    await seedFebruary();

    await openWantList();

    await expectText('¥31,000 spent · ¥53,500 planned');
    await expectText('¥15,500 left');
  });

  test('ignores a search', async () => {
    await seedFebruary();
    await openWantList();

    await typeSearch('pottery');

    await expectCardTitles(['Pottery class']);
    await expectText('¥15,500 left');
  });

  test('states an overrun', async () => {
    await seedCost({}, { budgetMinor: 120000 });

    await openWantList();

    await expectText('¥20,000 over');
  });

  test('names an amount in another currency', async () => {
    await seedCost({}, { budgetMinor: 4500, currency: 'EUR' });

    await openWantList();

    await expectText('Not counted: €45.00, with no rate to JPY');
  });

  test('is shown for this month and for no earlier one', async () => {
    await seedCost({ list: 'went', date: '2027-01-02' }, { actualMinor: 3000 });
    await seedCost({ list: 'went', date: '2026-12-31', title: 'Countdown' }, { actualMinor: 9000 });

    await renderApp(context);

    await findCard('Countdown');
    await expectText('¥97,000 left');
    expect(screen.getAllByLabelText(/^Monthly budget, /)).toHaveLength(1);
  });
});
