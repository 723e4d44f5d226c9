import { saveChecklistItems } from '../../src/services/checklist/checklistItems';
import { readChecklist, seedEventWithChecklist } from '../support/checklists';
import { launchContext } from '../support/createTestContext';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

// Each test runs its operation once for each I/O call.
jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

test.each(FAULT_MODES)(
  'saving checklist items is atomic with one %s at each I/O call',
  async mode => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: async dependencies => {
        const context = await launchContext(dependencies);
        const eventId = await seedEventWithChecklist(context, [{ text: 'Pack' }, { text: 'Pay' }]);
        const [firstItem] = await readChecklist(context, eventId);
        return { eventId, itemId: firstItem.id };
      },
      runOperation: (context, itemReference) =>
        saveChecklistItems(context, {
          ...itemReference,
          texts: ['Passport', 'Charger'],
          dueDate: '2027-01-29',
          dueTime: null,
        }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  },
);
