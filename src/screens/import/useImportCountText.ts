import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n';
import { useCountValues } from '../../i18n/useCountValues';

/** Returns a function that formats "Add 14, update 1", or "Added 14, updated 1" for a result. */
export function useImportCountText(stage: 'submit' | 'result') {
  const { t } = useTranslation('exchange');
  const { formatNumber } = useFormatter();
  const getCountValues = useCountValues();

  return (addCount: number, updateCount: number): string => {
    if (updateCount === 0) {
      return t(`import.${stage}.add`, getCountValues(addCount));
    }
    if (addCount === 0) {
      return t(`import.${stage}.update`, getCountValues(updateCount));
    }
    return t(`import.${stage}.addAndUpdate`, {
      addCount: formatNumber(addCount),
      updateCount: formatNumber(updateCount),
    });
  };
}
