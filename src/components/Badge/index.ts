export { Badge, type BadgeVariant, type BadgeProps } from './Badge';
