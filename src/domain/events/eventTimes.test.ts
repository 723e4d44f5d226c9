import { buildEventDraft } from '../../../test/builders/events';
import { eventDraftSchema } from './eventDraft';
import { calculateEndTime, getEndDateTime } from './eventTimes';

const CONCERT = { date: '2027-01-31', endDate: null, startTime: '19:00', endTime: '21:30' };

test('rejects an endTime without a startTime', () => {
  const { error } = eventDraftSchema.safeParse(buildEventDraft({ endTime: '21:00' }));

  expect(error.issues).toMatchObject([{ path: ['endTime'] }]);
});

describe('getEndDateTime', () => {
  test.each([
    { endTime: '19:01', endDate: null, expectedDate: '2027-01-31' },
    { endTime: '19:00', endDate: null, expectedDate: '2027-02-01' },
    { endTime: '01:00', endDate: null, expectedDate: '2027-02-01' },
    { endTime: '01:00', endDate: '2027-01-31', expectedDate: '2027-02-01' },
    { endTime: '01:00', endDate: '2027-02-03', expectedDate: '2027-02-03' },
  ])('puts $endTime with endDate $endDate on $expectedDate', ({ expectedDate, ...fields }) => {
    expect(getEndDateTime({ ...CONCERT, ...fields })).toEqual({
      date: expectedDate,
      time: fields.endTime,
    });
  });

  test('returns null without an endTime', () => {
    expect(getEndDateTime({ ...CONCERT, endTime: null })).toBeNull();
  });
});

describe('calculateEndTime', () => {
  test.each([
    ['10:15', '12:45'],
    ['23:00', '01:30'],
  ])('keeps the duration for a start at %s', (startTime, expectedEndTime) => {
    expect(calculateEndTime(CONCERT, startTime)).toBe(expectedEndTime);
  });

  test('keeps the duration of an event that ended after midnight', () => {
    expect(calculateEndTime({ ...CONCERT, endTime: '01:00' }, '12:00')).toBe('18:00');
  });

  test('keeps the endTime of a multi-day event', () => {
    expect(calculateEndTime({ ...CONCERT, endDate: '2027-02-03' }, '10:00')).toBe('21:30');
  });

  test('removes the endTime with the startTime', () => {
    expect(calculateEndTime(CONCERT, null)).toBeNull();
  });
});
