import type { DocumentUpgrade } from '../DocumentUpgrade';
import { addAttachmentTable } from './attachment';
import { addChecklistItems } from './checklistItem';
import { upgradeEvents } from './event';
import { upgradeMoney } from './money';
import { addNextDateOnlySetting } from './nextDateOnly';
import { upgradeSeries } from './series';

/** One step for each table or concern that version 2 changes, in the order in which they run. */
export const VERSION_2_STEPS: readonly DocumentUpgrade[] = [
  upgradeEvents,
  upgradeSeries,
  addAttachmentTable,
  addChecklistItems,
  upgradeMoney,
  addNextDateOnlySetting,
];
