import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { expectText, pressButton, selectOption } from '../../../test/screens/controls';
import { saveForm } from '../../../test/screens/editorActions';
import { expectCardTitles } from '../../../test/screens/homeActions';
import { openWantDetail } from '../../../test/screens/wantActions';
import { failStatement } from '../../../test/support/queryInspection';
import { readAllEvents } from '../../../test/support/seedData';

const SOMEDAY_EVENT = { date: null };
const PAST_EVENT = { date: '2027-01-02', startTime: '19:00' };
const PAST_OCCURRENCE = { ...PAST_EVENT, recurrence: buildRule({ until: '2027-01-09' }) };

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

function selectJanuaryDay(dayNumber) {
  return pressButton(new RegExp(`day ${dayNumber} January 2027`));
}

describe('the Detail of a Someday event', () => {
  test('has no PDF', async () => {
    await openWantDetail(SOMEDAY_EVENT);

    expect(queryButton('PDF')).toBeNull();
  });

  test('has no calendar file', async () => {
    await openWantDetail(SOMEDAY_EVENT);

    await pressButton('More actions');

    await expectText('Move to Went');
    expect(queryButton(/calendar/)).toBeNull();
  });

  test('sets a date', async () => {
    await openWantDetail(SOMEDAY_EVENT);

    await pressButton('No date yet, Choose a date');
    await selectJanuaryDay(20);

    await expectText('Wed 20 Jan 2027');
  });

  test('asks for the date of a move to Went', async () => {
    const context = await openWantDetail(SOMEDAY_EVENT);

    await pressButton('More actions');
    await pressButton('Move to Went');
    await selectJanuaryDay(5);

    await expectText('Moved “Summer Fest” to Went');
    expect(await readAllEvents(context)).toMatchObject([{ list: 'went', date: '2027-01-05' }]);
  });
});

describe('the Detail of a past Want event', () => {
  test('sets a new date', async () => {
    await openWantDetail(PAST_EVENT);

    await pressButton('New date');
    await selectJanuaryDay(20);

    await expectText('Wed 20 Jan 2027 · 19:00');
    expect(queryButton('New date')).toBeNull();
  });

  test('removes the date', async () => {
    const context = await openWantDetail(PAST_EVENT);

    await pressButton('No date yet');

    await expectText('Moved “Summer Fest” to Someday');
    expect(await readAllEvents(context)).toMatchObject([{ date: null }]);
  });

  test('Undo restores the date and the time', async () => {
    await openWantDetail(PAST_EVENT);
    await pressButton('No date yet');

    await pressButton('Undo');

    await expectText('Sat 2 Jan 2027 · 19:00');
  });

  test('reports a failed save', async () => {
    const { sqlDriver } = await openWantDetail(PAST_EVENT);
    failStatement(sqlDriver, 'insert into "event"');

    await pressButton('No date yet');

    await expectText(/^This could not be saved/);
  });

  test('offers an occurrence only a new date', async () => {
    await openWantDetail(PAST_OCCURRENCE);

    expect(queryButton('New date')).toBeOnTheScreen();
    expect(queryButton('No date yet')).toBeNull();
  });
});

describe('the Editor', () => {
  async function openEditor(draft) {
    const context = await openWantDetail(draft);
    await pressButton('Edit');
    return context;
  }

  test('"No date yet" clears the times and the end date', async () => {
    const context = await openEditor({
      startTime: '19:00',
      endTime: '21:00',
      endDate: '2027-01-10',
    });

    await pressButton(/^Date, /);
    await pressButton('No date yet');
    await saveForm();

    expect(await readAllEvents(context)).toMatchObject([
      { date: null, startTime: null, endTime: null, endDate: null },
    ]);
  });

  test('offers a Someday event no time, end date or repeat', async () => {
    await openEditor(SOMEDAY_EVENT);

    expect(await screen.findByRole('button', { name: 'Date, No date yet' })).toBeOnTheScreen();
    expect(queryButton(/^(Start time|End date|Repeat), /)).toBeNull();
  });

  test.each([
    ['in Went', {}, 'Went'],
    ['for an occurrence', PAST_OCCURRENCE, 'Want'],
  ])('omits "No date yet" %s', async (_name, draft, listName) => {
    await openEditor(draft);
    await selectOption(listName);

    await pressButton(/^Date, /);

    expect(queryButton('No date yet')).toBeNull();
  });

  test('selecting Went asks for the date', async () => {
    const context = await openEditor(SOMEDAY_EVENT);

    await selectOption('Went');
    await selectJanuaryDay(5);
    await saveForm();

    expect(await readAllEvents(context)).toMatchObject([{ list: 'went', date: '2027-01-05' }]);
  });

  test('closing that question keeps Want', async () => {
    await openEditor(SOMEDAY_EVENT);
    await selectOption('Went');

    await pressButton('Close');

    expect(await screen.findByRole('radio', { name: 'Want' })).toBeChecked();
  });
});

describe('Copy', () => {
  test('copies a Someday event to a date', async () => {
    const context = await openWantDetail(SOMEDAY_EVENT);
    await pressButton('Copy');

    await pressButton('Copy 1 event');

    await expectText('“Summer Fest” copied to Want');
    expect(await readAllEvents(context)).toMatchObject([{ date: null }, { date: '2027-01-09' }]);
  });

  test('shows a copy to Someday in Want', async () => {
    await openWantDetail({});
    await pressButton('Copy');
    await pressButton(/^Date, /);
    await pressButton('No date yet');

    await pressButton('Copy 1 event');

    await expectCardTitles(['Summer Fest', 'Summer Fest']);
    await expectText('No date yet');
  });
});
