import type { Translation } from '../translation';

export const pdf: Translation<'pdf'> = {
  action: 'PDF',
  shared: 'PDFを共有しました',
  failed: 'PDFを作成できませんでした。',
  heading: '1日の予定',
  documentTitle: '{{date}}の予定',
  wholeEventBudget: 'イベント全体の予算',
  dayBudget: 'この日の予算',
  multiDayNote: '複数日のイベントは初日に計上しています。',
};
