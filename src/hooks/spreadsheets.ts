import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import type { TextEncoding } from '../domain/import/encodings';
import type { ColumnMapping } from '../domain/spreadsheet/mapping';
import type { Table } from '../domain/spreadsheet/table';
import type { ProgressListener } from '../interfaces/Archiver';
import type { PickedFile } from '../interfaces/FileExchange';
import { useImportFile } from './imports';
import { useSettings } from './settings';

// The dynamic imports keep papaparse and the encodings from being evaluated at launch.

export function useSpreadsheet(file: PickedFile, encoding: TextEncoding) {
  const { currency } = useSettings();
  const { data: bytes, error: fileError } = useImportFile(file);
  const { data, error } = useQuery({
    queryKey: ['spreadsheet', useId(), file.path, encoding, currency],
    queryFn: bytes
      ? async () => {
          const { parseSpreadsheet } = await import('../domain/spreadsheet/parseSpreadsheet');
          return parseSpreadsheet(bytes, encoding, currency);
        }
      : skipToken,
    structuralSharing: false,
    gcTime: 0,
  });
  return { spreadsheet: data, error: fileError ?? error };
}

/**
 * Keeps the former preview while a changed `mapping` is applied. `table` must not change while the
 * component is mounted. Unmounting aborts the work.
 */
export function useSpreadsheetPreview(
  table: Table,
  mapping: ColumnMapping,
  onProgress: ProgressListener,
) {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['spreadsheetPreview', useId(), mapping],
    queryFn: async ({ signal }) => {
      const { previewSpreadsheet } = await import('../services/import/previewSpreadsheet');
      return previewSpreadsheet(context, { ...mapping, table }, onProgress, signal);
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}

export type SpreadsheetPreviewQuery = ReturnType<typeof useSpreadsheetPreview>;
