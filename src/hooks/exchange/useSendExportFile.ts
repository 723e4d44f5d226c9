import type { ExportMethod } from '../../interfaces/FileExchange';
import type { ExportFile } from '../../services/exchange/writeExportFile';
import { useServiceMutation } from '../useServiceMutation';

interface SendRequest {
  file: ExportFile;
  method: ExportMethod;
}

/** Opens the share sheet or the save dialog. The data is false after a cancellation. */
export function useSendExportFile() {
  return useServiceMutation(({ fileExchange }, { file, method }: SendRequest) =>
    fileExchange[method](file.path, file.mimeType),
  );
}
