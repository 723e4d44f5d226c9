import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { PhotoImage } from '../../components/PhotoImage';

export interface CaptureReviewProps {
  uri: string;
  onRetake: () => void;
  onAccept: () => void;
}

export function CaptureReview({ uri, onRetake, onAccept }: CaptureReviewProps) {
  const { t } = useTranslation('photos');
  return (
    <>
      <PhotoImage
        uri={uri}
        label={t('camera.capturedPhoto')}
        resizeMode="contain"
        style={styles.photo}
      />
      <ActionBar>
        <Button
          variant="outline"
          icon="camera-retake-outline"
          label={t('camera.retake')}
          onPress={onRetake}
          style={styles.button}
        />
        <Button icon="check" label={t('camera.accept')} onPress={onAccept} style={styles.button} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  button: { flexGrow: 1 },
});
