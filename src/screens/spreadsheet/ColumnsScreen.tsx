import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ColumnMapping, Spreadsheet } from '../../domain/spreadsheet/mapping';
import { useCountValues } from '../../i18n/useCountValues';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { EncodingRow, type EncodingProps } from '../import/EncodingOptions';
import { FileSummary } from '../import/FileSummary';
import { ColumnList } from './ColumnList';
import { CurrencyRow } from './CurrencyRow';
import { DateOrderSection } from './DateOrderSection';
import { PreviewAction, type PreviewActionProps } from './PreviewAction';

export interface ColumnsScreenProps
  extends EncodingProps, Omit<PreviewActionProps, 'hasTitleColumn'> {
  fileName: string;
  spreadsheet: Spreadsheet;
  mapping: ColumnMapping;
  onMappingChange: (changes: Partial<ColumnMapping>) => void;
}

/** More columns would push the date question off a small screen, so it then precedes them. */
const VISIBLE_COLUMN_COUNT = 5;

export function ColumnsScreen({
  fileName,
  spreadsheet: { table, suggestedMapping },
  mapping: { columnIndexes, defaultCurrency, chosenDateOrder },
  query,
  progress,
  onMappingChange,
  onPreview,
  ...encodingProps
}: ColumnsScreenProps) {
  const { t } = useTranslation('spreadsheet');
  const navigation = useRootNavigation();
  const getCountValues = useCountValues();
  const { data: preview } = query;
  const hasTitleColumn = 'title' in columnIndexes;
  const hasAmountColumn = 'budget' in columnIndexes || 'actual' in columnIndexes;
  const hasManyColumns = table.columns.length > VISIBLE_COLUMN_COUNT;
  const dateOrderSection = preview?.dateAmbiguity && (
    <DateOrderSection
      {...preview.dateAmbiguity}
      value={(query.isFetching && chosenDateOrder) || preview.dateOrder}
      onChange={order => onMappingChange({ chosenDateOrder: order })}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={`${fileName} · ${t('rowCount', getCountValues(table.rows.length))}`}
        onClose={() => navigation.goBack()}
      />
      <ScreenScrollView>
        <AppText variant="value" color="textTertiary" style={styles.introduction}>
          {t('title' in suggestedMapping.columnIndexes ? 'matched' : 'unmatched')}
        </AppText>
        {hasManyColumns && dateOrderSection}
        <ColumnList
          columns={table.columns}
          columnIndexes={columnIndexes}
          onChange={indexes => onMappingChange({ columnIndexes: indexes })}
        />
        {!hasManyColumns && dateOrderSection}
        <FileSummary issues={hasTitleColumn && preview ? preview.issues : []}>
          {hasAmountColumn && (
            <CurrencyRow
              currency={defaultCurrency}
              hasCurrencyColumn={'currency' in columnIndexes}
              onChange={currency => onMappingChange({ defaultCurrency: currency })}
            />
          )}
          <EncodingRow {...encodingProps} />
        </FileSummary>
      </ScreenScrollView>
      <ActionBar>
        <PreviewAction
          hasTitleColumn={hasTitleColumn}
          query={query}
          progress={progress}
          onPreview={onPreview}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
});
