import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import type { ChecklistItem } from '../../domain/checklist/checklistItem';
import { useSetChecklistItemDone } from '../../hooks/checklist';
import { sizes, spacing, type ColorName } from '../../theme';
import { useSaveErrorSnackbar } from '../shared/useSaveErrorSnackbar';

export interface ChecklistRowProps {
  eventId: string;
  item: ChecklistItem;
  subtitle?: string;
  deadlineText?: string;
  /** Emphasizes `deadlineText` while the item is open. */
  deadlineColor?: ColorName;
  /** Called for a press beside the checkbox. */
  onPress: () => void;
}

/** An item with a checkbox that saves `isDone`. */
export function ChecklistRow(props: ChecklistRowProps) {
  const { eventId, item, subtitle, deadlineText, onPress } = props;
  const showSaveError = useSaveErrorSnackbar();
  const { mutateAsync: setItemDone } = useSetChecklistItemDone();
  const deadlineColor = item.isDone ? undefined : props.deadlineColor;

  function handleToggle() {
    setItemDone({ eventId, itemId: item.id, isDone: !item.isDone }).catch(showSaveError);
  }

  return (
    <View style={styles.row}>
      <PressableSurface
        role="checkbox"
        aria-label={item.text}
        aria-checked={item.isDone}
        onPress={handleToggle}
        style={styles.checkbox}
      >
        <Icon
          name={item.isDone ? 'check-circle' : 'circle-outline'}
          size={24}
          color={item.isDone ? 'accent' : 'textTertiary'}
        />
      </PressableSurface>
      <PressableSurface
        aria-label={compact([item.text, subtitle, deadlineText]).join(', ')}
        onPress={() => onPress()}
        style={styles.body}
      >
        <View style={styles.texts}>
          <AppText
            variant="bodyMedium"
            color={item.isDone ? 'textTertiary' : 'textPrimary'}
            style={item.isDone && styles.doneText}
          >
            {item.text}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textTertiary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {deadlineText ? (
          <AppText
            variant={deadlineColor ? 'monoMedium' : 'mono'}
            color={deadlineColor ?? 'textTertiary'}
          >
            {deadlineText}
          </AppText>
        ) : null}
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: sizes.control },
  checkbox: { alignItems: 'center', justifyContent: 'center', width: sizes.control },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingRight: spacing.cardPadding,
    paddingVertical: spacing.cardGap,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
