import { screen } from '@testing-library/react-native';

import { buildBudgetItem } from '../../../../test/builders/events';
import { pressButton, selectOption, typeText } from '../../../../test/screens/controls';
import { openSavedEvent, saveForm } from '../../../../test/screens/editorActions';
import { createTestContext } from '../../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../../test/support/createTestDependencies';
import { readEvent, seedEvent } from '../../../../test/support/seedData';
import { updateSettings } from '../../../database/repositories/settingsRepository';
import type { BudgetItem } from '../../../domain/budget/budgetItem';

const SEPARATORS = {
  point: { decimalSeparator: '.', groupingSeparator: ',' },
  comma: { decimalSeparator: ',', groupingSeparator: '.' },
};

interface EditorOptions {
  budgetItems?: BudgetItem[];
  currency?: string;
  decimalMark?: keyof typeof SEPARATORS;
}

/** Opens an event with `budgetItems`, and returns a function that saves it and reads them back. */
async function openEditor({
  budgetItems = [],
  currency = 'JPY',
  decimalMark = 'point',
}: EditorOptions = {}) {
  const context = await createTestContext({
    getDeviceLocale: () => buildDeviceLocale(SEPARATORS[decimalMark]),
  });
  await updateSettings(context.database, { currency });
  const eventId = await seedEvent(context, { budgetItems });
  await openSavedEvent(context);
  return async function saveAndReadItems() {
    await saveForm();
    return (await readEvent(context, eventId)).budgetItems;
  };
}

async function enterBudget(text: string) {
  await pressButton('Add budget item');
  await typeText('Budget', text);
  await pressButton('Done');
}

describe('items', () => {
  test('adds an item with its category, label and amounts', async () => {
    const saveAndReadItems = await openEditor();

    await pressButton('Add budget item');
    await selectOption('Transport');
    await typeText('Label', 'Night bus');
    await typeText('Budget', '4000');
    await typeText('Actual', '4200');
    await pressButton('Done');

    expect(await saveAndReadItems()).toMatchObject([
      { category: 'transport', label: 'Night bus', budgetMinor: 4000, actualMinor: 4200 },
    ]);
  });

  test('saves a blank budget as 0 and a blank actual as null', async () => {
    const saveAndReadItems = await openEditor();

    await enterBudget('');

    expect(await saveAndReadItems()).toMatchObject([{ budgetMinor: 0, actualMinor: null }]);
  });

  test('edits an item in place', async () => {
    const ticket = buildBudgetItem();
    const train = buildBudgetItem({ category: 'transport' });
    const saveAndReadItems = await openEditor({ budgetItems: [ticket, train] });

    await pressButton('Ticket, budget ¥8,000, actual None');
    await typeText('Actual', '0');
    await pressButton('Done');

    expect(await saveAndReadItems()).toEqual([{ ...ticket, actualMinor: 0 }, train]);
  });

  test('removes an item', async () => {
    const train = buildBudgetItem({ category: 'transport' });
    const saveAndReadItems = await openEditor({ budgetItems: [buildBudgetItem(), train] });

    await pressButton(/^Ticket, /);
    await pressButton('Remove item');

    expect(await saveAndReadItems()).toEqual([train]);
  });

  test('refuses a label over 100 characters', async () => {
    await openEditor();
    await pressButton('Add budget item');

    await typeText('Label', 'a'.repeat(101));
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('A label can have up to 100 characters.');
  });

  test('keeps the typed text when closing the sheet is not confirmed', async () => {
    await openEditor();
    await pressButton('Add budget item');
    await typeText('Label', 'Night bus');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Night bus');
  });

  test('adds no item when its text is discarded', async () => {
    const saveAndReadItems = await openEditor();
    await pressButton('Add budget item');
    await typeText('Budget', '4000');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await saveAndReadItems()).toEqual([]);
  });
});

describe('currencies', () => {
  test('applies the default currency to new items only', async () => {
    const saveAndReadItems = await openEditor({
      budgetItems: [buildBudgetItem({ currency: 'JPY' })],
      currency: 'EUR',
    });

    await enterBudget('45');

    expect(await saveAndReadItems()).toMatchObject([{ currency: 'JPY' }, { currency: 'EUR' }]);
  });

  test('starts an item in the currency of the item that was just added', async () => {
    const saveAndReadItems = await openEditor({ currency: 'JPY' });
    await pressButton('Add budget item');
    await pressButton('Currency, JPY');
    await selectOption(/^EUR/);
    await pressButton('Done');

    await enterBudget('45');

    expect(await saveAndReadItems()).toMatchObject([{ currency: 'EUR' }, { currency: 'EUR' }]);
  });

  test('reads the typed amount in the currency that is chosen afterwards', async () => {
    const saveAndReadItems = await openEditor();
    await pressButton('Add budget item');
    await typeText('Budget', '45');

    await pressButton('Currency, JPY');
    await selectOption(/^EUR/);
    await pressButton('Done');

    expect(await saveAndReadItems()).toMatchObject([{ budgetMinor: 4500, currency: 'EUR' }]);
  });

  test('refuses a saved amount whose decimal places the chosen currency lacks', async () => {
    await openEditor({ budgetItems: [buildBudgetItem({ budgetMinor: 1500, currency: 'KWD' })] });
    await pressButton(/^Ticket, /);

    await pressButton('Currency, KWD');
    await selectOption(/^JPY/);
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('JPY has no decimal places.');
  });

  test('removes an amount error that the chosen currency resolves', async () => {
    await openEditor();
    await enterBudget('12.5');

    await pressButton('Currency, JPY');
    await selectOption(/^EUR/);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('shows a total for each currency', async () => {
    await openEditor({
      budgetItems: [
        buildBudgetItem({ budgetMinor: 1000 }),
        buildBudgetItem({ budgetMinor: 2000 }),
        buildBudgetItem({ budgetMinor: 4500, currency: 'EUR' }),
      ],
    });

    expect(screen.getByText('¥0 of ¥3,000')).toBeOnTheScreen();
    expect(screen.getByText('€0.00 of €45.00')).toBeOnTheScreen();
  });
});

describe('amounts', () => {
  test.each([
    ['8,500', 'JPY', 'point', 8500],
    ['８５００', 'JPY', 'point', 8500],
    ['¥8500', 'JPY', 'point', 8500],
    ['19,99', 'EUR', 'point', 1999],
    ['19.99', 'EUR', 'comma', 1999],
    ['1.234,50', 'EUR', 'point', 123450],
    ['1,234.50', 'EUR', 'comma', 123450],
    ['1 234,5', 'EUR', 'comma', 123450],
    ['1,234', 'USD', 'point', 123400],
    ['1,234', 'KWD', 'point', 1234000],
    ['1,234', 'KWD', 'comma', 1234],
    ['1500000', 'IDR', 'point', 150000000],
  ] as const)(
    'saves "%s" %s in a decimal-%s locale as %d minor units',
    async (text, currency, decimalMark, expectedMinor) => {
      const saveAndReadItems = await openEditor({ currency, decimalMark });

      await enterBudget(text);

      expect(await saveAndReadItems()).toMatchObject([{ budgetMinor: expectedMinor }]);
    },
  );

  test.each([
    ['12.5', 'JPY', 'point', 'JPY has no decimal places.'],
    ['1,234', 'USD', 'comma', 'USD has up to 2 decimal places.'],
    ['-5', 'JPY', 'point', 'An amount cannot be negative.'],
    ['100000000', 'JPY', 'point', 'The largest amount is ¥99,999,999.'],
    ['100000000', 'EUR', 'point', 'The largest amount is €99,999,999.00.'],
    ['8,0000', 'JPY', 'point', 'Check the comma or point, or leave it out.'],
    ['about 20', 'EUR', 'comma', 'Enter a number, such as 12,50.'],
  ] as const)(
    'refuses "%s" %s in a decimal-%s locale with "%s"',
    async (text, currency, decimalMark, expectedMessage) => {
      await openEditor({ currency, decimalMark });

      await enterBudget(text);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    },
  );

  test('shows a saved amount for editing with the decimal separator of the device', async () => {
    const item = buildBudgetItem({ budgetMinor: 123450, currency: 'EUR' });
    await openEditor({ budgetItems: [item], decimalMark: 'comma' });

    await pressButton(/^Ticket, /);

    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('1234,50');
  });
});

describe('Add another', () => {
  async function addAnotherAfter(budgetText: string) {
    await pressButton('Add budget item');
    await typeText('Budget', budgetText);
    await pressButton('Add another');
  }

  test('adds the item and opens a blank one', async () => {
    const saveAndReadItems = await openEditor();

    await addAnotherAfter('8000');
    await typeText('Actual', '650');
    await pressButton('Done');

    expect(await saveAndReadItems()).toMatchObject([
      { budgetMinor: 8000, actualMinor: null },
      { budgetMinor: 0, actualMinor: 650 },
    ]);
  });

  test('adds no blank item when Done follows', async () => {
    const saveAndReadItems = await openEditor();

    await addAnotherAfter('8000');
    await pressButton('Done');

    expect(await saveAndReadItems()).toMatchObject([{ budgetMinor: 8000 }]);
  });

  test('keeps an invalid item open', async () => {
    await openEditor();

    await addAnotherAfter('12.5');

    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('12.5');
  });
});
