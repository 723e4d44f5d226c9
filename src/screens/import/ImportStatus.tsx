import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ImportIssue } from '../../domain/import/issues';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { EncodingOptions, EncodingRow, type EncodingProps } from './EncodingOptions';
import { FileSummary } from './FileSummary';
import { OUTCOME_ICONS, type ImportOutcome } from './importOutcome';
import { ImportProgress } from './ImportProgress';

export interface ImportStatusProps extends EncodingProps {
  fileName: string;
  /** Null while the file is being read. */
  outcome: ImportOutcome | null;
  progress: number;
  issues?: readonly ImportIssue[];
  filePicker: { pickFile: () => void; isPicking: boolean };
  /** The source's own notices. */
  children?: ReactNode;
}

/** The screen of a file without a preview: its progress, or why it offers no events. */
export function ImportStatus({
  fileName,
  outcome,
  progress,
  issues = [],
  filePicker,
  children,
  ...encodingProps
}: ImportStatusProps) {
  const { t } = useTranslation('exchange');
  const navigation = useRootNavigation();
  const pickAction = {
    label: t('import.chooseAnother'),
    isLoading: filePicker.isPicking,
    onPress: filePicker.pickFile,
  };

  function renderOutcome(key: ImportOutcome) {
    const stateProps = {
      ...OUTCOME_ICONS[key],
      title: t(`outcome.${key}.title`, { encoding: encodingProps.encoding }),
      message: t(`outcome.${key}.message`),
    };
    return key === 'invalidEncoding' ? (
      <>
        <View>
          <EmptyState {...stateProps} />
        </View>
        <EncodingOptions {...encodingProps} />
        <Button variant="tonal" {...pickAction} />
      </>
    ) : (
      <>
        <FileSummary issues={issues}>
          {children}
          <EncodingRow {...encodingProps} />
        </FileSummary>
        <EmptyState {...stateProps} action={pickAction} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('import.title')}
        subtitle={fileName}
        onClose={() => navigation.goBack()}
      />
      <ScreenScrollView>
        {outcome ? renderOutcome(outcome) : <ImportProgress step="reading" progress={progress} />}
      </ScreenScrollView>
    </Screen>
  );
}
