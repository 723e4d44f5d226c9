import { applyFileEdit } from './applyFileEdit';

const IMPORTED_VALUES = {
  title: 'Gig',
  date: '2027-03-06',
  endDate: null,
  startTime: '19:00',
  endTime: null,
};
const SOMEDAY_EDIT = { date: null, startTime: null };

test.each([
  {
    description: "keeps the user's title when the time changes",
    userEdit: { title: 'My gig' },
    fileEdit: { startTime: '19:30' },
    expected: { title: 'My gig', startTime: '19:30' },
  },
  {
    description: "keeps the user's time when the date changes",
    userEdit: { startTime: '18:00' },
    fileEdit: { date: '2027-03-13' },
    expected: { date: '2027-03-13', startTime: '18:00' },
  },
  {
    description: "takes the file's value when both changed a field",
    userEdit: { startTime: '18:00' },
    fileEdit: { startTime: '19:30' },
    expected: { startTime: '19:30' },
  },
  {
    description: "moves the user's endDate with the date",
    userEdit: { endDate: '2027-03-07' },
    fileEdit: { date: '2027-03-13' },
    expected: { date: '2027-03-13', endDate: '2027-03-14' },
  },
  {
    description: "applies a new duration from the user's date",
    userEdit: { date: '2027-04-01' },
    fileEdit: { endDate: '2027-03-08' },
    expected: { date: '2027-04-01', endDate: '2027-04-03' },
  },
  {
    description: "keeps the user's endTime when the start stays before it",
    userEdit: { endTime: '21:00' },
    fileEdit: { startTime: '19:30' },
    expected: { startTime: '19:30', endTime: '21:00' },
  },
  {
    description: "moves the user's endTime when the start passes it",
    userEdit: { endTime: '21:00' },
    fileEdit: { startTime: '21:30' },
    expected: { startTime: '21:30', endTime: '23:30' },
  },
  {
    description: "keeps the user's endTime after midnight",
    userEdit: { endTime: '01:00' },
    fileEdit: { startTime: '19:30' },
    expected: { startTime: '19:30', endTime: '01:00' },
  },
  {
    description: 'clears endTime when the entry becomes all-day',
    userEdit: { endTime: '21:00' },
    fileEdit: { startTime: null },
    expected: { startTime: null, endTime: null },
  },
  {
    description: 'keeps the title when the entry loses its own',
    fileEdit: { title: '' },
    expected: { title: 'Gig' },
  },
  {
    description: 'gives a Someday event no time',
    userEdit: SOMEDAY_EDIT,
    fileEdit: { startTime: '19:30' },
    expected: SOMEDAY_EDIT,
  },
  {
    description: 'gives a Someday event a new date with its time',
    userEdit: SOMEDAY_EDIT,
    fileEdit: { date: '2027-03-13' },
    expected: { date: '2027-03-13', startTime: '19:00' },
  },
])('$description', ({ userEdit, fileEdit, expected }) => {
  const edit = { before: IMPORTED_VALUES, after: { ...IMPORTED_VALUES, ...fileEdit } };

  expect(applyFileEdit({ ...IMPORTED_VALUES, ...userEdit }, edit)).toMatchObject(expected);
});
