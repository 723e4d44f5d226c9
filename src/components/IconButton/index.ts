export { IconButton, type IconButtonVariant, type IconButtonProps } from './IconButton';
