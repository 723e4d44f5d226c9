import { addBudgetItem } from '../services/costs/budgetItems';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useAddBudgetItem() {
  return useDatabaseMutation(addBudgetItem);
}
