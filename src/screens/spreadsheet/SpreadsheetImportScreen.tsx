import { useState } from 'react';

import type { TextEncoding } from '../../domain/import/encodings';
import { useSpreadsheet } from '../../hooks/spreadsheets';
import type { RootScreenProps } from '../../navigation/routes';
import { getImportOutcome, type ImportOutcome } from '../import/importOutcome';
import { ImportStatus } from '../import/ImportStatus';
import { useImportPicker } from '../import/useImportPicker';
import { SpreadsheetNavigator } from './SpreadsheetNavigator';

/** Excel, Numbers and OpenDocument workbooks are zip archives. */
function getSpreadsheetOutcome(error: Error): ImportOutcome {
  const outcome = getImportOutcome(undefined, error);
  return outcome === 'zipArchive' ? 'notSpreadsheet' : outcome;
}

export function SpreadsheetImportScreen({
  navigation,
  route,
}: RootScreenProps<'SpreadsheetImport'>) {
  const { file } = route.params;
  const [encoding, setEncoding] = useState<TextEncoding>('UTF-8');
  const { spreadsheet, error } = useSpreadsheet(file, encoding);
  const filePicker = useImportPicker('spreadsheet', nextFile =>
    navigation.replace('SpreadsheetImport', { file: nextFile }),
  );
  const fileProps = { fileName: file.name, encoding, onEncodingChange: setEncoding };

  return spreadsheet ? (
    <SpreadsheetNavigator key={encoding} {...fileProps} spreadsheet={spreadsheet} />
  ) : (
    <ImportStatus
      {...fileProps}
      outcome={error && getSpreadsheetOutcome(error)}
      progress={0}
      filePicker={filePicker}
    />
  );
}
