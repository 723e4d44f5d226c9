import type { Translation } from '../translation';

export const costs: Translation<'costs'> = {
  addCost: '支出を追加',
  amount: '金額',
  amountRequired: '支払った金額を入力してください。',
  currencyLabel: '通貨、{{currency}}',
  optionalLabel: '項目名（任意）',
  added: '{{amount}}を追加しました',
};
