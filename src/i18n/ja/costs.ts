import type { Translation } from '../translation';

export const costs: Translation<'costs'> = {
  addCost: '支出を追加',
  amount: '金額',
  amountRequired: '支払った金額を入力してください。',
  currencyLabel: '通貨、{{currency}}',
  optionalLabel: '項目名（任意）',
  added: '{{amount}}を追加しました',
  pay: '支払？',
  payLabel: '{{name}}の支払いを記録',
  paymentTitle: '「{{name}}」の支払額',
  removeTitle: '「{{name}}」を削除しますか？',
  paidAsBudgeted: '予算どおり支払い',
  markedAsPaid_other: '{{count}}件を支払い済みにしました',
};
