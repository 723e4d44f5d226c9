import { screen } from '@testing-library/react-native';

import { buildBudgetItem } from '../../../test/builders/events';
import { expectText, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import { openFirstDetail, openSeededDetail } from '../../../test/screens/detailActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { failStatement } from '../../../test/support/queryInspection';
import { seedRate, seedTwoCurrencyTrip } from '../../../test/support/rates';
import { seedEvent } from '../../../test/support/seedData';
import { updateSettings } from '../../database/repositories/settingsRepository';

const CONVERTED_SUMMARY = '≈ £2,530.47 of £4,000.00, ≈ £1,469.53 left';

async function expectSummary(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

test('offers no rate for an event in the default currency', async () => {
  await openSeededDetail({ budgetItems: [buildBudgetItem()] });

  expect(screen.queryByText('Add exchange rate')).not.toBeOnTheScreen();
});

describe('a trip in two currencies', () => {
  let context;
  let tripId;

  beforeEach(async () => {
    context = await createTestContext();
    await updateSettings(context.database, { currency: 'GBP' });
    ({ tripId } = await seedTwoCurrencyTrip(context, { list: 'went' }));
  });

  async function openNewRate() {
    await openFirstDetail(context);
    await pressButton('Add exchange rate for JPY');
  }

  async function typeRate(poundText = '52.80') {
    await typeText('Japanese Yen', '10000');
    await typeText('British Pound', poundText);
  }

  test('keeps the currencies apart without a rate', async () => {
    await openFirstDetail(context);

    await expectSummary('£1,640.00 of £4,000.00, £2,360.00 left');
    await expectSummary('¥168,650 spent');
  });

  test('has one total after a rate is saved', async () => {
    await openNewRate();
    await typeRate();

    await pressButton('Save');

    await expectSummary(CONVERTED_SUMMARY);
  });

  test('previews the converted spending while the rate is typed', async () => {
    await openNewRate();

    await typeRate();

    await expectText('≈ £890.47');
  });

  test('refuses an amount of 0', async () => {
    await openNewRate();
    await typeRate('0');

    await pressButton('Save');

    await expectText('Enter an amount above 0.');
  });

  test('keeps the typed rate after a failed save', async () => {
    await openNewRate();
    await typeRate();
    failStatement(context.sqlDriver, 'insert into "exchangeRate"');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('British Pound')).toHaveDisplayValue('52.80');
  });

  test('offers the last rate of the pair', async () => {
    await seedRate(context, await seedEvent(context, { date: '2025-04-01' }));
    await openNewRate();

    await pressButton('Last rate: ¥10,000 = £52.80');
    await pressButton('Save');

    await expectSummary(CONVERTED_SUMMARY);
  });

  test('totals in the foreign currency when that is selected as the target', async () => {
    await openNewRate();
    await typeRate('50');

    await pressButton('Total in GBP');
    await selectOption(/^JPY/);
    await pressButton('Save');

    await expectSummary('≈ ¥496,650 of ≈ ¥800,000, ≈ ¥303,350 left');
  });

  test('fixes the target currency while another rate has it', async () => {
    await seedRate(context, tripId, { sourceCurrency: 'EUR' });

    await openNewRate();

    expect(screen.queryByText('Total in GBP')).not.toBeOnTheScreen();
  });

  test('keeps its rate when the default currency changes', async () => {
    await seedRate(context, tripId);
    await updateSettings(context.database, { currency: 'EUR' });

    await openFirstDetail(context);

    await expectSummary(CONVERTED_SUMMARY);
  });

  test('removes the rate with Keep currencies apart', async () => {
    await seedRate(context, tripId);
    await openFirstDetail(context);

    await pressButton('Exchange rate, ¥10,000 = £52.80, £1,640.00 + ¥168,650');
    await pressButton('Keep currencies apart');

    await expectSummary('¥168,650 spent');
  });
});
