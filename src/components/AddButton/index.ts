export { AddButton, useAddButtonClearance, type AddButtonProps } from './AddButton';
