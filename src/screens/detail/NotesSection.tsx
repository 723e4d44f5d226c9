import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { splitTextByLinks } from '../../domain/links';
import { spacing } from '../../theme';
import { useExternalApps } from '../shared/useExternalApps';

export interface NotesSectionProps {
  notes: string;
}

export function NotesSection({ notes }: NotesSectionProps) {
  const { t } = useTranslation('detail');
  const { openLink } = useExternalApps();
  return (
    <Section label={t('notes')}>
      <AppText selectable color="textSecondary" style={styles.notes}>
        {splitTextByLinks(notes).map(({ text, url }, index) =>
          url === null ? (
            text
          ) : (
            <AppText
              key={index}
              role="link"
              color="accentText"
              onPress={() => openLink(url)}
              style={styles.link}
            >
              {text}
            </AppText>
          ),
        )}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.xs },
  link: { textDecorationLine: 'underline' },
});
