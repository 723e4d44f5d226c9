import { useController } from 'react-hook-form';

import { ListSelector } from '../../components/ListSelector';
import { useEventForm } from '../shared/useEventForm';

export function ListField() {
  const { control } = useEventForm();
  const { field } = useController({ control, name: 'list' });
  return <ListSelector role="radiogroup" value={field.value} onChange={field.onChange} />;
}
