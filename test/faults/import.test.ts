import { undoImport } from '../../src/services/import/undoImport';
import { buildCalendarText, buildEventText } from '../builders/calendars';
import { importCalendarText } from '../support/calendarFiles';
import { launchContext } from '../support/createTestContext';
import type { TestDependencies } from '../support/createTestDependencies';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

const changedText = buildCalendarText(
  buildEventText('UID:gig', 'SUMMARY:Gig', 'DTSTART:20270313'),
  buildEventText('UID:play', 'DTSTART:20270401', 'LOCATION:Hall', 'CATEGORIES:stage'),
);

async function seedImportedEvent(dependencies: TestDependencies) {
  const context = await launchContext(dependencies);
  const text = buildCalendarText(buildEventText('UID:gig', 'SUMMARY:Gig', 'DTSTART:20270306'));
  await importCalendarText(context, text);
  return context;
}

// Each test runs its operation once for each I/O call.
jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

describe.each(FAULT_MODES)('with one %s at each I/O call', mode => {
  test('an import that adds and updates is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedImportedEvent,
      runOperation: context => importCalendarText(context, changedText),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('undoing that import is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: async dependencies =>
        importCalendarText(await seedImportedEvent(dependencies), changedText),
      runOperation: undoImport,
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });
});
