import { Icon } from '../../components/Icon';

export const CHECK_MARK_SIZE = 22;

export interface CheckMarkProps {
  state: boolean | 'mixed';
}

export function CheckMark({ state }: CheckMarkProps) {
  if (state === false) {
    return <Icon name="circle-outline" size={CHECK_MARK_SIZE} color="textTertiary" />;
  }
  const name = state === 'mixed' ? 'minus-circle' : 'check-circle';
  return <Icon name={name} size={CHECK_MARK_SIZE} color="accent" />;
}
