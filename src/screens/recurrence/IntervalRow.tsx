import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { MAX_INTERVAL, type RecurrenceRule } from '../../domain/recurrence/rule';
import { useFormatter } from '../../i18n';

export interface IntervalRowProps {
  rule: RecurrenceRule;
  onChange: (interval: number) => void;
}

/** A stepper for `rule.interval`. */
export function IntervalRow({ rule, onChange }: IntervalRowProps) {
  const { t } = useTranslation('recurrence');
  const { formatRecurrenceRule } = useFormatter();
  return (
    <Row
      icon="repeat"
      title={formatRecurrenceRule(rule)}
      aria-live="polite"
      actions={
        <>
          <IconButton
            isRepeatable
            icon="minus-circle-outline"
            variant="plain"
            color="accentText"
            label={t('decreaseInterval')}
            isDisabled={rule.interval === 1}
            onPress={() => onChange(rule.interval - 1)}
          />
          <IconButton
            isRepeatable
            icon="plus-circle-outline"
            variant="plain"
            color="accentText"
            label={t('increaseInterval')}
            isDisabled={rule.interval === MAX_INTERVAL}
            onPress={() => onChange(rule.interval + 1)}
          />
        </>
      }
    />
  );
}
