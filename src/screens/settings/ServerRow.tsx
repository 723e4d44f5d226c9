import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { removeUrlScheme } from '../../domain/settings/serverUrl';
import { useSettings } from '../../hooks/settings/useSettings';
import { ServerSheet, type ServerSheetProps } from './ServerSheet';

export interface ServerRowProps extends Pick<ServerSheetProps, 'settingName' | 'defaultUrl'> {
  icon: IconName;
}

export function ServerRow({ icon, settingName, defaultUrl }: ServerRowProps) {
  const { t } = useTranslation('settings');
  const customUrl = useSettings()[settingName];
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Row
        icon={icon}
        title={t(`servers.${settingName}.row`)}
        subtitle={removeUrlScheme(customUrl ?? defaultUrl)}
        trailing={customUrl !== null && <Badge label={t('servers.custom')} />}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ServerSheet
          settingName={settingName}
          defaultUrl={defaultUrl}
          customUrl={customUrl}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
