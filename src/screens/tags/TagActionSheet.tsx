import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuAction } from '../../components/MenuSheet';
import type { TagUsage } from '../../domain/tags/tag';
import { useDeleteTag } from '../../hooks/tags';
import { DeleteGenreOrTagSheet } from '../shared/DeleteGenreOrTagSheet';
import { MergeTargetSheet } from './MergeTargetSheet';
import { RenameTagSheet } from './RenameTagSheet';

export interface TagAction {
  kind: 'menu' | 'rename' | 'merge' | 'delete';
  tag: TagUsage;
}

export interface TagActionSheetProps {
  action: TagAction;
  tags: readonly TagUsage[];
  /** Called with null to close the sheet. */
  onActionChange: (action: TagAction | null) => void;
}

/** Shows a tag's menu, or the sheet of the action that was selected in it. */
export function TagActionSheet({
  action: { kind, tag },
  tags,
  onActionChange,
}: TagActionSheetProps) {
  const { t } = useTranslation('tags');
  const deleteMutation = useDeleteTag();
  const otherTags = tags.filter(({ id }) => id !== tag.id);
  const menuActions: MenuAction[] = [
    {
      icon: 'pencil-outline',
      label: t('rename.action'),
      onPress: () => onActionChange({ kind: 'rename', tag }),
    },
    {
      icon: 'call-merge',
      label: t('merge.action'),
      isDisabled: otherTags.length === 0,
      onPress: () => onActionChange({ kind: 'merge', tag }),
    },
    {
      icon: 'trash-can-outline',
      label: t('deletion.action'),
      isDestructive: true,
      onPress: () => onActionChange({ kind: 'delete', tag }),
    },
  ];

  function handleClose() {
    onActionChange(null);
  }

  switch (kind) {
    case 'menu':
      return (
        <MenuSheet isOpen title={`#${tag.name}`} actions={menuActions} onClose={handleClose} />
      );
    case 'rename':
      return <RenameTagSheet tag={tag} otherTags={otherTags} onClose={handleClose} />;
    case 'merge':
      return <MergeTargetSheet tag={tag} otherTags={otherTags} onClose={handleClose} />;
    case 'delete':
      return (
        <DeleteGenreOrTagSheet
          namespace="tags"
          usage={tag}
          deleteMutation={deleteMutation}
          onDeleted={handleClose}
          onCancel={handleClose}
        />
      );
  }
}
