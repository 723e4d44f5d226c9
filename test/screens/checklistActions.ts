import { screen, waitFor } from '@testing-library/react-native';

import type { ChecklistItem } from '../../src/domain/checklist/checklistItem';
import { seedEventWithChecklist } from '../support/checklists';
import { createTestContext } from '../support/createTestContext';
import { openFirstDetail } from './detailActions';

/** Saves "Dome Final" with `items` on a fresh install, and opens its Detail. */
export async function openChecklist(items: Partial<ChecklistItem>[], { isGranted = true } = {}) {
  const context = await createTestContext();
  context.notifier.permissionStatus.isGranted = isGranted;
  await seedEventWithChecklist(context, items, { list: 'went' });
  await openFirstDetail(context);
  return context;
}

export async function expectItemTexts(expectedTexts: string[]): Promise<void> {
  await waitFor(() => {
    const texts = screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
    expect(texts).toEqual(expectedTexts);
  });
}
