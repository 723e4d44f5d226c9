import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { PressableSurface } from '../../components/PressableSurface';
import { spacing } from '../../theme';
import { CardFooter } from '../home/CardFooter';
import { EventCardContent } from '../home/EventCardContent';
import { useEventCardText, type EventCardTextOptions } from '../home/useEventCardText';
import { CheckMark } from '../import/CheckMark';

export interface SelectableCardProps extends EventCardTextOptions {
  isSelected: boolean;
  onToggle: (eventId: string) => void;
}

export function SelectableCard({ isSelected, onToggle, ...textOptions }: SelectableCardProps) {
  const { event } = textOptions;
  const text = useEventCardText(textOptions);

  return (
    <PressableSurface
      testID="selectable-card"
      role="checkbox"
      isRepeatable
      aria-label={text.accessibleLabel}
      aria-checked={isSelected}
      onPress={() => onToggle(event.id)}
      style={styles.row}
    >
      <CheckMark state={isSelected} />
      <Card isPadded={false} style={styles.card}>
        <EventCardContent event={event} text={text} />
        {text.footers.map(footer => (
          <CardFooter key={footer.icon} {...footer} />
        ))}
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  card: { flex: 1 },
});
