import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '../../components/CurrencySheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';

export interface CurrencyRowProps {
  currency: string;
  hasCurrencyColumn: boolean;
  onChange: (currency: string) => void;
}

/** The currency of the rows that name none. */
export function CurrencyRow({ currency, hasCurrencyColumn, onChange }: CurrencyRowProps) {
  const { t } = useTranslation('spreadsheet');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          icon="cash"
          title={t('field.currency')}
          subtitle={hasCurrencyColumn ? t('currencyHint') : undefined}
          value={currency}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <CurrencySheet
        isOpen={isSheetOpen}
        value={currency}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
