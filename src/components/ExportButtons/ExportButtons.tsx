import { useTranslation } from 'react-i18next';

import type { ExportMethod } from '../../interfaces/FileExchange';
import { Button, type ButtonProps } from '../Button';

export interface ExportButtonsProps {
  /** The method whose system dialog is open. */
  pendingMethod: ExportMethod | null;
  onExport: (method: ExportMethod) => void;
}

/** Offers both methods, because many Android share sheets cannot save a file. */
export function ExportButtons({ pendingMethod, onExport }: ExportButtonsProps) {
  const { t } = useTranslation();

  function getButtonProps(method: ExportMethod): ButtonProps {
    return {
      label: t(method),
      isLoading: pendingMethod === method,
      isDisabled: pendingMethod !== null && pendingMethod !== method,
      onPress: () => onExport(method),
    };
  }

  return (
    <>
      <Button icon="folder-download-outline" {...getButtonProps('saveFile')} />
      <Button icon="share-variant-outline" variant="outline" {...getButtonProps('shareFile')} />
    </>
  );
}
