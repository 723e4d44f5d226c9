import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { removeUrlScheme } from '../../domain/settings/serverUrl';
import { getServerUrl } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/settings';
import { ServerSheet, type ServerSheetProps } from './ServerSheet';

export interface ServerRowProps extends Pick<ServerSheetProps, 'settingName'> {
  icon: IconName;
}

export function ServerRow({ icon, settingName }: ServerRowProps) {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const customUrl = settings[settingName];
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Row
        icon={icon}
        title={t(`servers.${settingName}.row`)}
        subtitle={removeUrlScheme(getServerUrl(settings, settingName))}
        value={customUrl !== null && <Badge label={t('servers.custom')} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ServerSheet
          settingName={settingName}
          customUrl={customUrl}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
