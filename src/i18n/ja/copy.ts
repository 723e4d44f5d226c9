import type { Translation } from '../translation';

export const copy: Translation<'copy'> = {
  title: '予定をコピー',
  titleSuffix: '（コピー）',
  modeLabel: 'コピーする内容',
  mode: { event: '1件だけ', day: '1日まるごと' },
  from: 'コピー元',
  to: 'コピー先',
  sourceDay: '対象日',
  targetDate: '日付',
  chooseEvent: 'イベントを選択',
  chooseDay: 'コピーする日',
  chooseTargetDate: 'コピー先の日付',
  emptyDay: 'この日にはイベントがありません。別の日を選んでください。',
  explanation: 'メモ、タグ、予算、目的地をコピーします。写真と実費はコピーされません。',
  sameDate: '同じ日付のため、タイトルに「（コピー）」が付きます。',
  submitEmpty: 'コピーするイベントがありません',
  submit_other: '{{count}}件をコピー',
  copied_other: '{{count}}件を「{{list}}」にコピーしました',
  picker: {
    search: 'イベントを検索',
    noMatch: 'イベントが見つかりません',
    noMatchHint: '別の言葉や#タグでお試しください。',
  },
};
