import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useImportPreview } from '../../hooks/imports';
import { useProgress } from '../../hooks/useProgress';
import type { RootScreenProps } from '../../navigation/routes';
import { ImportForm } from './ImportForm';
import { getImportOutcome, OUTCOME_ICONS } from './importOutcome';
import { ImportProgress } from './ImportProgress';
import { ImportSource } from './ImportSource';
import { useCalendarPicker } from './useCalendarPicker';

export function CalendarImportScreen({ navigation, route }: RootScreenProps<'CalendarImport'>) {
  const { t } = useTranslation('exchange');
  const { file } = route.params;
  const [progress, reportProgress] = useProgress();
  const { data: preview, error, isPending } = useImportPreview(file, reportProgress);
  const { pickFile, isPicking } = useCalendarPicker(nextFile =>
    navigation.replace('CalendarImport', { file: nextFile }),
  );

  if (preview && preview.candidates.length > 0) {
    return <ImportForm fileName={file.name} preview={preview} />;
  }

  const outcome = getImportOutcome(preview, error);
  return (
    <Screen>
      <ScreenHeader title={t('import.title')} onClose={() => navigation.goBack()} />
      <ScreenScrollView>
        <ImportSource fileName={file.name} preview={preview} />
        {isPending ? (
          <ImportProgress step="reading" progress={progress} />
        ) : (
          <EmptyState
            {...OUTCOME_ICONS[outcome]}
            title={t(`outcome.${outcome}.title`)}
            message={t(`outcome.${outcome}.message`)}
            action={{ label: t('import.chooseAnother'), isLoading: isPicking, onPress: pickFile }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
