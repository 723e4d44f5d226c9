import type { Translation } from '../translation';

export const pdf: Translation<'pdf'> = {
  action: 'PDF',
  shared: 'PDFを共有しました',
  failed: 'PDFを作成できませんでした。',
  heading: '1日のスケジュール',
  documentTitle: '{{date}}のスケジュール',
  wholeEventBudget: 'イベント全体の予算',
  dayBudget: 'この日の予算',
  multiDayNote: '複数日のイベントは初日に計上しています。',
};
