import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppText } from '../../components/AppText';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useSnackbar } from '../../components/Snackbar';
import { serverUrlSchema } from '../../domain/settings/serverUrl';
import { DEFAULT_SERVER_URLS, type ServerSettingName } from '../../domain/settings/settings';
import { useUpdateSettings } from '../../hooks/settings';

export interface ServerSheetProps {
  settingName: ServerSettingName;
  /** Null while the default URL applies. */
  customUrl: string | null;
  onClose: () => void;
}

const serverFormSchema = z.object({ url: serverUrlSchema });

export function ServerSheet({ settingName, customUrl, onClose }: ServerSheetProps) {
  const { t } = useTranslation('settings');
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending, isError } = useUpdateSettings();
  const defaultUrl = DEFAULT_SERVER_URLS[settingName];
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { url: customUrl ?? defaultUrl },
    resolver: zodResolver(serverFormSchema),
  });

  function handleSaved(isDefault: boolean) {
    onClose();
    showSnackbar({ message: t(isDefault ? 'servers.resetDone' : 'servers.saved') });
  }

  function saveUrl(url: string) {
    const isDefault = url === defaultUrl;
    mutate({ [settingName]: isDefault ? null : url }, { onSuccess: () => handleSaved(isDefault) });
  }

  function handleSave() {
    void handleSubmit(({ url }) => saveUrl(url))();
  }

  return (
    <FormSheet
      title={t(`servers.${settingName}.title`)}
      hasChanges={formState.isDirty}
      isSaving={isPending}
      hasSaveFailed={isError}
      secondaryAction={{
        variant: 'outline',
        label: t('servers.reset'),
        isDisabled: customUrl === null && !formState.isDirty,
        onPress: () => saveUrl(defaultUrl),
      }}
      onSave={handleSave}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t(`servers.${settingName}.hint`)}</AppText>
      <FormTextField
        control={control}
        name="url"
        label={t('servers.url')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
    </FormSheet>
  );
}
