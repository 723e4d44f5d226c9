import {
  addBudgetItem,
  editBudgetItem,
  payAsBudgeted,
  setActuals,
} from '../services/costs/budgetItems';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useAddBudgetItem() {
  return useDatabaseMutation(addBudgetItem);
}

export function useEditBudgetItem() {
  return useDatabaseMutation(editBudgetItem);
}

export function useSetActuals() {
  return useDatabaseMutation(setActuals);
}

export function usePayAsBudgeted() {
  return useDatabaseMutation(payAsBudgeted);
}
