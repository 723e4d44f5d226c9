import { useTranslation } from 'react-i18next';

import { DatePickerSheet, type DatePickerSheetProps } from '../../components/DatePickerSheet';
import { useToday } from '../../context/TodayProvider';

export type WentDateSheetProps = Pick<DatePickerSheetProps, 'isOpen' | 'onSelect' | 'onClose'>;

/** Asks for the date that a Someday event needs before it moves to Went. */
export function WentDateSheet(props: WentDateSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  return <DatePickerSheet {...props} title={t('askWentDate')} value={null} today={today} />;
}
