import type { Page } from '@playwright/test';

import type { EventList } from '../../../src/domain/events/event';
import { getCards } from '../../e2e/pages/homePage';
import { getButton, selectTab, tapElement, tapButton } from '../../e2e/support';
import { translate } from './translate';

// Each function starts on Home.

export function selectList(page: Page, list: EventList): Promise<void> {
  return selectTab(page, translate(`common:list.${list}`));
}

export function openNewEvent(page: Page): Promise<void> {
  return tapButton(page, translate('home:addEvent'));
}

export function openSchedule(page: Page): Promise<void> {
  return tapButton(page, translate('home:header.calendar'));
}

export function openInsights(page: Page): Promise<void> {
  return tapButton(page, translate('home:header.insights'));
}

export function openSettings(page: Page): Promise<void> {
  return tapButton(page, translate('home:header.settings'));
}

/** Opens the first event with `title` in the selected list. */
export async function openDetail(page: Page, title: string): Promise<void> {
  await page.getByRole('searchbox').fill(title);
  await getCards(page).first().getByText(title).waitFor();
  await tapElement(getCards(page).first());
  await getButton(page, translate('detail:moreActions')).waitFor();
}

export async function openEditor(page: Page, title: string): Promise<void> {
  await openDetail(page, title);
  await tapButton(page, translate('common:edit'));
  await getButton(page, translate('common:save')).waitFor();
}
