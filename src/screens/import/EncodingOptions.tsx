import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ALTERNATIVE_ENCODINGS, type TextEncoding } from '../../domain/import/encodings';

export interface EncodingProps {
  encoding: TextEncoding;
  onEncodingChange: (encoding: TextEncoding) => void;
}

/** Offers the other encodings for a file that is neither in UTF-8 nor in `encoding`. */
export function EncodingOptions({ encoding, onEncodingChange }: EncodingProps) {
  const { t } = useTranslation('exchange');
  return (
    <RowGroup>
      {ALTERNATIVE_ENCODINGS.filter(option => option !== encoding).map(option => (
        <Row
          key={option}
          title={option}
          subtitle={t(`encoding.hint.${option}`)}
          onPress={() => onEncodingChange(option)}
        />
      ))}
    </RowGroup>
  );
}

/** Lets the user correct a choice that gave garbled text. Renders nothing for UTF-8. */
export function EncodingRow({ encoding, onEncodingChange }: EncodingProps) {
  const { t } = useTranslation('exchange');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return encoding === 'UTF-8' ? null : (
    <>
      <RowGroup>
        <Row
          icon="translate"
          tone="violet"
          title={t('encoding.title')}
          subtitle={encoding}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('encoding.title')}
        options={ALTERNATIVE_ENCODINGS.map(value => ({
          value,
          label: value,
          subtitle: t(`encoding.hint.${value}`),
        }))}
        value={encoding}
        onSelect={onEncodingChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
