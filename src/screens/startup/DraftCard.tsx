import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GenreIcon } from '../../components/GenreIcon';
import { PhotoImage } from '../../components/PhotoImage';
import { Row } from '../../components/Row';
import type { EventDraft } from '../../domain/events/eventDraft';
import type { Genre } from '../../domain/genres/genre';
import { usePhotoUri } from '../../hooks/photos';
import { useFormatter } from '../../i18n';
import { radius, spacing } from '../../theme';

export interface DraftCardProps {
  values: EventDraft;
  genre: Genre | null;
}

/** Identifies a draft by its title, dates, notes and first new photo. */
export function DraftCard({ values, genre }: DraftCardProps) {
  const { t } = useTranslation('startup');
  const { formatDateRangeWithYear } = useFormatter();
  const getPhotoUri = usePhotoUri();
  const newPhotos = values.photos.filter(photo => photo.isStaged);
  const [firstPhoto] = newPhotos;
  const photoCountText = t('draft.newPhotos', { count: newPhotos.length });
  const details = [
    formatDateRangeWithYear(values.date, values.endDate),
    firstPhoto && photoCountText,
  ];
  const notes = values.notes.trim();

  return (
    <Card isPadded={false}>
      {firstPhoto && (
        <PhotoImage
          uri={getPhotoUri(firstPhoto.fileUri, firstPhoto)}
          label={photoCountText}
          style={styles.photo}
        />
      )}
      <Row
        leading={<GenreIcon iconKey={genre?.iconKey ?? null} size={44} />}
        title={values.title.trim() || t('draft.untitled')}
        subtitle={compact(details).join(' · ')}
        maxLineCount={2}
      />
      {notes !== '' && (
        <AppText color="textSecondary" numberOfLines={3} style={styles.notes}>
          {notes}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  notes: { marginHorizontal: spacing.cardPadding, marginBottom: spacing.cardPadding },
});
