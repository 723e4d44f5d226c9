import type { Database } from '../../schema';
import type { Migration } from '../Migration';
import { createAttachmentTable } from './attachment';
import { rebuildBudgetItemTable } from './budgetItem';
import { createChecklistItemTable } from './checklistItem';
import { addDeviceSettings } from './deviceSettings';
import { createEditorDraftTable } from './editorDraft';
import { rebuildEventTable } from './event';
import { createExchangeRateTable } from './exchangeRate';
import { addMonthlyBudgetColumns } from './monthlyBudget';
import { addNextDateOnlyColumn } from './nextDateOnly';
import { migrateSearchText } from './searchText';
import { migrateSeries } from './series';

/** In execution order. Each step has its own file, and no two steps rebuild the same table. */
const STEPS: readonly Migration[] = [
  rebuildEventTable,
  migrateSeries,
  migrateSearchText,
  rebuildBudgetItemTable,
  createChecklistItemTable,
  createEditorDraftTable,
  createAttachmentTable,
  createExchangeRateTable,
  addMonthlyBudgetColumns,
  addNextDateOnlyColumn,
  addDeviceSettings,
];

export async function migrateToVersion2(transaction: Database): Promise<void> {
  for (const runStep of STEPS) {
    await runStep(transaction);
  }
}
