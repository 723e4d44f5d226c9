export { AddButton, useAddButtonInset, type AddButtonProps } from './AddButton';
