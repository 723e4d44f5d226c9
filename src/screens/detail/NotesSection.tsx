import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { spacing } from '../../theme';

export interface NotesSectionProps {
  notes: string;
}

export function NotesSection({ notes }: NotesSectionProps) {
  const { t } = useTranslation('detail');
  return (
    <Section label={t('notes')}>
      <AppText selectable color="textSecondary" style={styles.notes}>
        {notes}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.xs },
});
