import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import { Switch } from '../../components/Switch';
import { sizes, spacing } from '../../theme';
import { useEventForm } from '../shared/useEventForm';

export function MapDisplaySwitch() {
  const { t } = useTranslation('destinations');
  const { control } = useEventForm();
  const { field } = useController({ control, name: 'mapDisplay' });

  return (
    <PressableSurface
      role="switch"
      aria-label={t('mapDisplay')}
      aria-checked={field.value}
      accessibilityHint={t('mapDisplayHint')}
      onPress={() => field.onChange(!field.value)}
      style={styles.control}
    >
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {t('mapDisplay')}
      </AppText>
      <Switch isOn={field.value} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardPadding,
  },
  label: { flexShrink: 1 },
});
