import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useSnackbar } from '../../components/Snackbar';

export interface SystemSettingsRowProps {
  title: string;
  /** The consequence of the missing permission. */
  reason: string;
  openSettings: () => Promise<void>;
}

/** Warns of a missing permission, and links to the system screen that grants it. */
export function SystemSettingsRow({ title, reason, openSettings }: SystemSettingsRowProps) {
  const { t } = useTranslation('reminder');
  const { showSnackbar } = useSnackbar();

  function handlePress() {
    openSettings().catch(() => showSnackbar({ message: t('openSettingsFailed') }));
  }

  return (
    <Row
      role="link"
      icon="alert-outline"
      tone="amber"
      title={title}
      subtitle={reason}
      trailing={<Icon name="open-in-new" size={18} color="textTertiary" />}
      onPress={handlePress}
    />
  );
}
