import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { useSendExportFile, useWriteExportFile, type ExportKind } from '../../hooks/exports';
import { useProgress } from '../../hooks/useProgress';
import type { ExportMethod } from '../../interfaces/FileExchange';
import type { ExportFile } from '../../services/exchange/writeExportFile';

/** Writes the file, then lets the user save or share it. */
export function useExportFlow(kind: ExportKind) {
  const { t } = useTranslation('exchange');
  const { showSnackbar } = useSnackbar();
  const [progress, reportProgress] = useProgress();
  const writeMutation = useWriteExportFile(kind, reportProgress);
  const sendMutation = useSendExportFile();

  function startExport() {
    reportProgress(0);
    sendMutation.reset();
    writeMutation.mutate();
  }

  function sendFile(file: ExportFile, method: ExportMethod) {
    function handleSuccess(isSent: boolean) {
      if (isSent) {
        writeMutation.reset();
        showSnackbar({ message: t(`${kind}.${method}`) });
      }
    }
    sendMutation.mutate({ file, method }, { onSuccess: handleSuccess });
  }

  return {
    status: writeMutation.status,
    progress,
    file: writeMutation.data,
    pendingMethod: sendMutation.isPending ? sendMutation.variables.method : null,
    hasSendFailed: sendMutation.isError,
    startExport,
    sendFile,
    closeExport: writeMutation.reset,
  };
}

export type ExportFlow = ReturnType<typeof useExportFlow>;
