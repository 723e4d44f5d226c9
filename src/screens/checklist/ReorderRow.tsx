import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import type { ChecklistItem } from '../../domain/checklist/checklistItem';
import { useMoveChecklistItem } from '../../hooks/checklist';
import { useSaveErrorSnackbar } from '../shared/useSaveErrorSnackbar';

export interface ReorderRowProps {
  eventId: string;
  item: ChecklistItem;
  isFirst: boolean;
  isLast: boolean;
}

export function ReorderRow({ eventId, item, isFirst, isLast }: ReorderRowProps) {
  const { t } = useTranslation('checklist');
  const showSaveError = useSaveErrorSnackbar();
  const { mutateAsync: moveItem } = useMoveChecklistItem();

  function handleMove(offset: number) {
    moveItem({ eventId, itemId: item.id, offset }).catch(showSaveError);
  }

  return (
    <Row
      title={item.text}
      color={item.isDone ? 'textTertiary' : undefined}
      actions={
        <>
          <IconButton
            icon="arrow-up"
            variant="plain"
            label={t('moveUp', { text: item.text })}
            isDisabled={isFirst}
            onPress={() => handleMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            variant="plain"
            label={t('moveDown', { text: item.text })}
            isDisabled={isLast}
            onPress={() => handleMove(1)}
          />
        </>
      }
    />
  );
}
