import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/screens/controls';
import { expectDayEvents, openToday } from '../../../test/screens/scheduleActions';

function getLabels(pattern: RegExp): string[] {
  const elements = screen.queryAllByLabelText(pattern);
  return elements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

function getDayNumbers(): number[] {
  return getLabels(/^\w+day \d+ /).map(label => Number(label.split(' ')[1]));
}

describe('the week strip', () => {
  test('opens on the week of the selected day', async () => {
    await openToday();

    expect(getDayNumbers()).toEqual([4, 5, 6, 7, 8, 9, 10]);
  });

  test('selects the same weekday of the next week', async () => {
    await openToday([{ date: '2027-01-16' }]);

    await pressButton('Next week');

    await expectDayEvents(['Summer Fest, All day, Went']);
  });

  test('marks the days of both months that a week spans', async () => {
    await openToday([{ date: '2026-12-29' }, { date: '2027-01-01' }]);

    await pressButton('Previous week');

    expect(await screen.findByLabelText('Tuesday 29 December 2026, Went')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday 1 January 2027, Went')).toBeOnTheScreen();
  });

  test('returns to today', async () => {
    await openToday();
    await pressButton('Next week');

    await pressButton('Go to today');

    expect(screen.getByLabelText('Saturday 9 January 2027, Today')).toBeSelected();
  });

  test('expands to the month', async () => {
    await openToday();

    await pressButton('January, show the month');

    expect(getDayNumbers()).toHaveLength(31);
  });

  test('collapses to the week of the day that was selected in the month', async () => {
    await openToday();
    await pressButton('January, show the month');
    await pressButton('Wednesday 20 January 2027');

    await pressButton('Show one week');

    expect(getDayNumbers()).toEqual([18, 19, 20, 21, 22, 23, 24]);
  });
});

describe('the current-time line', () => {
  const EVENTS = [
    { title: 'Fair' },
    { title: 'Run', startTime: '07:00' },
    { title: 'Brunch', startTime: '09:01' },
  ];

  function expectRows(expectedNames: string[]) {
    return waitFor(() => {
      const labels = getLabels(/^(Fair,|Run,|Brunch,|Now)/);
      expect(labels.map(label => label.split(',')[0])).toEqual(expectedNames);
    });
  }

  test('precedes the first event that has not started', async () => {
    await openToday(EVENTS);

    await expectRows(['Fair', 'Run', 'Now 09:00', 'Brunch']);
  });

  test('moves with the next minute', async () => {
    const { clock } = await openToday(EVENTS);

    clock.setCurrentTime('2027-01-09T09:01');
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await expectRows(['Fair', 'Run', 'Brunch', 'Now 09:01']);
  });

  test('is absent on another day', async () => {
    await openToday([{ title: 'Run', date: '2027-01-16', startTime: '07:00' }]);

    await pressButton('Next week');

    await expectRows(['Run']);
  });
});
