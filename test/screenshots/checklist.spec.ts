import { getCard } from '../e2e/pages/homePage';
import { getNotification } from '../e2e/pages/schedulePage';
import {
  captureScreen,
  captureWhenVisible,
  getButton,
  openApp,
  openDetail,
  selectDay,
  selectList,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';

const TITLE = 'Aurora Lane: Tour Final';

async function openWantDetail(page, title, options = {}) {
  await openApp(page, { data: 'sample', ...options });
  await selectList(page, 'want');
  await openDetail(page, title);
}

function scrollToChecklist(page) {
  return page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
}

function typeItems(page, text) {
  return page.getByRole('textbox', { name: translate('checklist:text') }).fill(text);
}

test('the checklist in Detail', async ({ page }) => {
  await openWantDetail(page, TITLE);
  await scrollToChecklist(page);
  await captureScreen(page, 'checklist');
  await tapButton(page, translate('checklist:reorder'));
  await captureScreen(page, 'checklist-reorder');
  await tapButton(page, translate('checklist:finishReordering'));
  await tapRow(page, 'Pay for the second ticket');
  await captureScreen(page, 'checklist-edit');
});

test('adding items', async ({ page }) => {
  await openWantDetail(page, TITLE);
  await tapButton(page, translate('checklist:add'));
  await tapButton(page, translate('common:save'));
  await captureScreen(page, 'checklist-add-error');
  await typeItems(page, 'Print the ticket\nBuy batteries');
  await tapRow(page, translate('checklist:dueDate'));
  await selectDay(page, 20);
  await captureScreen(page, 'checklist-add');
});

test('the checklist without the notification permission', async ({ page }) => {
  await openWantDetail(page, TITLE, { notifications: 'denied' });
  await scrollToChecklist(page);
  await captureScreen(page, 'checklist-denied');
  await tapRow(page, 'Pay for the second ticket');
  await captureScreen(page, 'checklist-denied-edit');
});

test('the offer of the previous checklist', async ({ page }) => {
  await openWantDetail(page, 'Book club');
  await page.getByRole('button', { name: /28/ }).first().tap();
  await captureWhenVisible(getButton(page, translate('checklist:reuse')), 'checklist-reuse');
});

test('deadlines on cards and in a notification', async ({ page }) => {
  await openApp(page, { data: 'sample', currentTime: '2027-01-09T16:30' });
  await selectList(page, 'want');
  await getCard(page, 'Glazing class').evaluate(card => card.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'checklist-cards');
  await page.clock.fastForward('02:00:00');
  await captureWhenVisible(getNotification(page), 'checklist-notification');
});
