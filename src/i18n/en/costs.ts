export const costs = {
  addCost: 'Add cost',
  amount: 'Amount',
  amountRequired: 'Enter the amount that you paid.',
  currencyLabel: 'Currency, {{currency}}',
  optionalLabel: 'Label (optional)',
  added: 'Added {{amount}}',
} as const;
