import type { Translation } from '../translation';

export const recurrence: Translation<'recurrence'> = {
  title: '繰り返し',
  never: 'なし',
  ruleUntil: '{{rule}}（{{date}}まで）',
  frequencyLabel: '頻度',
  frequency: { weekly: '週ごと', monthly: '月ごと', yearly: '年ごと' },
  decreaseInterval: '間隔を短くする',
  increaseInterval: '間隔を長くする',
  until: '繰り返しの終了',
  noUntil: '終了日なし',
  remove: '繰り返さない',
  preview: {
    label: '次回以降',
    count_other: 'ほか{{count}}件',
    empty: '終了までに該当する日付はありません。',
    lastDate: '最終回は{{date}}です。',
    openEnded: '1年先までの予定を作成し、その後も自動で追加します。',
  },
  scope: { thisOne: 'この予定のみ', allFuture: 'これ以降すべて' },
  repeats: '{{rule}}の予定です。',
  save: {
    title: '「{{title}}」の変更を保存しますか？',
    ruleChanged: '繰り返しの変更は、これ以降すべての予定に適用されます。',
    updatesLater_other: '「これ以降すべて」では、この予定と以降の{{count}}件を変更します。',
    replacesNotes_other:
      '「これ以降すべて」では、以降の予定{{count}}件に個別に書いたメモも上書きします。',
    removesLater_other: '「これ以降すべて」では、ほかの予定{{count}}件を削除します。',
    addsLater_other: '「これ以降すべて」では、新しい予定を{{count}}件追加します。',
    keepsModified: '個別に編集した予定や、写真・実費のある予定は残ります。',
    neverPropagates: '写真、実費、「行った／行きたい」の変更は、この予定だけに反映されます。',
  },
  deletion: {
    deletesLater_other: '「これ以降すべて」では、この予定と以降の{{count}}件を削除します。',
    deletesLast: '「これ以降すべて」では、この予定を削除して繰り返しを終了します。',
    futurePhotos_other: '「これ以降すべて」では、合計{{count}}枚の写真が削除されます。',
  },
  countFailed: '以降の予定の件数を確認できませんでした。',
};
