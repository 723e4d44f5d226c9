import type { Translation } from '../translation';

export const costs: Translation<'costs'> = {
  addCost: '支出を追加',
  amount: '金額',
  amountRequired: '支払った金額を入力してください。',
  amountNotPositive: '0より大きい金額を入力してください。',
  currencyLabel: '通貨、{{currency}}',
  optionalLabel: '項目名（任意）',
  added: '{{amount}}を追加しました',
  pay: '記録',
  payLabel: '{{name}}の支払いを記録',
  paymentTitle: '「{{name}}」の支払額',
  removeTitle: '「{{name}}」を削除しますか？',
  paidAsBudgeted: '予算額で支払う',
  markedAsPaid_other: '{{count}}件を支払い済みにしました',
  withoutRate: 'レート未設定 {{amounts}}',
  notCounted: '{{currency}}へのレートがないため対象外：{{amounts}}',
  rate: {
    title: '為替レート',
    tripHint:
      'カードの明細などを見て、同じ価値の金額を2つ入力してください。レートはこの旅行に適用されます。',
    eventHint:
      'カードの明細などを見て、同じ価値の金額を2つ入力してください。レートはこのイベントに適用されます。',
    totalIn: '{{currency}}で合計',
    useLast: '前回：{{rate}}',
    keepApart: '通貨ごとに分けておく',
    missing: '{{currency}}はレート未設定',
    add: '為替レートを追加',
    addLabel: '{{currency}}の為替レートを追加',
    editLabel: '為替レート、{{rate}}、{{amounts}}',
  },
  monthlyBudget: {
    title: '月の予算',
    none: 'なし',
    hint: '1か月にイベントに使える金額です。今月以降の残りがホームに表示されます。',
    remove: '月の予算を削除',
    loadFailed: '月の予算を読み込めませんでした。',
    legend: '月の予算 {{amount}}',
  },
};
