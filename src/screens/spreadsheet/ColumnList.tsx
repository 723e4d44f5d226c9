import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import {
  assignColumn,
  COLUMN_FIELDS,
  getColumnField,
  type ColumnIndexes,
} from '../../domain/spreadsheet/columns';
import type { TableColumn } from '../../domain/spreadsheet/table';

export interface ColumnListProps {
  columns: readonly TableColumn[];
  columnIndexes: ColumnIndexes;
  onChange: (columnIndexes: ColumnIndexes) => void;
}

/** Shows each column with a sample and its field, and opens the other fields in a sheet. */
export function ColumnList({ columns, columnIndexes, onChange }: ColumnListProps) {
  const { t } = useTranslation('spreadsheet');
  const [editedColumn, setEditedColumn] = useState<TableColumn | null>(null);

  function formatColumnName({ name, index }: TableColumn): string {
    return name || t('unnamedColumn', { columnNumber: index + 1 });
  }

  function renderColumn(column: TableColumn) {
    const field = getColumnField(columnIndexes, column.index);
    const name = formatColumnName(column);
    const sample = column.sample || t('emptyColumn');
    const fieldLabel = t(`field.${field ?? 'none'}`);
    return (
      <Row
        key={column.index}
        title={name}
        subtitle={sample}
        maxLineCount={1}
        aria-label={[name, sample, fieldLabel].join(', ')}
        trailing={
          <AppText
            variant={field ? 'label' : 'value'}
            color={field ? 'accentText' : 'textTertiary'}
            align="right"
          >
            {fieldLabel}
          </AppText>
        }
        hasChevron
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  const fieldOptions = COLUMN_FIELDS.map(field => {
    const otherColumn = columns.find(
      column => column !== editedColumn && column.index === columnIndexes[field],
    );
    return {
      value: field,
      label: t(`field.${field}`),
      subtitle: otherColumn && t('replacesColumn', { name: formatColumnName(otherColumn) }),
    };
  });

  return (
    <>
      <RowGroup>{columns.map(renderColumn)}</RowGroup>
      {editedColumn && (
        <OptionSheet
          isOpen
          title={formatColumnName(editedColumn)}
          options={[{ value: null, label: t('field.none') }, ...fieldOptions]}
          value={getColumnField(columnIndexes, editedColumn.index)}
          onSelect={field => onChange(assignColumn(columnIndexes, editedColumn.index, field))}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
