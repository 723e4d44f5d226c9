import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useExternalApps, type SystemSettingsPage } from '../shared/useExternalApps';

export interface SystemSettingsRowProps {
  title: string;
  /** The consequence of the missing permission. */
  reason: string;
  page: SystemSettingsPage;
}

/** Warns of a missing permission, and links to the system screen that grants it. */
export function SystemSettingsRow({ title, reason, page }: SystemSettingsRowProps) {
  const { openSystemSettings } = useExternalApps();

  return (
    <Row
      role="link"
      icon="alert-outline"
      tone="amber"
      title={title}
      subtitle={reason}
      trailing={<Icon name="open-in-new" size={18} color="textTertiary" />}
      onPress={() => openSystemSettings(page)}
    />
  );
}
