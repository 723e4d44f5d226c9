import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import type { ExportMethod } from '../../interfaces/FileExchange';
import type { ExportFile } from '../../services/exchange/writeExportFile';

/** Opens the share sheet or the save dialog. The data is false after a cancellation. */
export function useSendExportFile() {
  const { fileExchange } = useServiceContext();
  return useMutation({
    mutationFn: ({ file, method }: { file: ExportFile; method: ExportMethod }) =>
      fileExchange[method](file.path, file.mimeType),
  });
}
