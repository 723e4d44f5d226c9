import { Button } from '../../components/Button';
import { useImportActions } from './useImportActions';

/** The imports that the empty Home offers. */
export function ImportButtons() {
  return useImportActions().map(({ title, icon, isDisabled, onPress }) => (
    <Button
      key={title}
      variant="outline"
      icon={icon}
      label={title}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  ));
}
