export { Button, type ButtonVariant, type ButtonProps } from './Button';
