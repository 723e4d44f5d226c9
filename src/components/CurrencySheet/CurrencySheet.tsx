import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';

import { CURRENCY_CODES, getCurrencyName } from '../../domain/budget/currencies';
import { normalizeSearchText } from '../../domain/search';
import { useFormatter } from '../../i18n';
import { EmptyState } from '../EmptyState';
import { SelectionRow } from '../SelectionRow';
import { Sheet, SheetList, SheetSearchField, type SheetProps } from '../Sheet';

interface CurrencyListProps {
  value: string;
  /** Listed after `value` and before the widely used currencies. */
  suggestedCurrencies?: readonly string[];
  /** Called after `onClose`. */
  onSelect: (currency: string) => void;
}

export type CurrencySheetProps = CurrencyListProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

function CurrencyList({ value, suggestedCurrencies = [], onSelect }: CurrencyListProps) {
  const { t } = useTranslation();
  const { getCurrencySymbol } = useFormatter();
  const [query, setQuery] = useState('');
  // Only widely used currencies are translated, because Hermes has no Intl.DisplayNames.
  const translatedNames: Record<string, string> = t('currency.names', { returnObjects: true });

  const normalizedQuery = normalizeSearchText(query.trim());
  const currencies = union(
    [value, ...suggestedCurrencies, ...Object.keys(translatedNames)],
    CURRENCY_CODES,
  ).filter(code => {
    const terms = [code, getCurrencySymbol(code), getCurrencyName(code), translatedNames[code]];
    return normalizeSearchText(terms.join(' ')).includes(normalizedQuery);
  });

  function renderCurrency({ item: code }: ListRenderItemInfo<string>) {
    const symbol = getCurrencySymbol(code);
    return (
      <SelectionRow
        title={code}
        subtitle={translatedNames[code] ?? getCurrencyName(code)}
        value={symbol === code ? undefined : symbol}
        isSelected={code === value}
        onPress={() => onSelect(code)}
      />
    );
  }

  return (
    <>
      <SheetSearchField label={t('currency.search')} value={query} onChangeText={setQuery} />
      <SheetList
        data={currencies}
        keyExtractor={code => code}
        renderItem={renderCurrency}
        initialNumToRender={14}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('currency.noMatch')}
            message={t('currency.noMatchHint')}
          />
        }
      />
    </>
  );
}

export function CurrencySheet({ isOpen, onClose, onSelect, ...listProps }: CurrencySheetProps) {
  const { t } = useTranslation();

  function handleSelect(currency: string) {
    onClose();
    onSelect(currency);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('currency.title')} hasList>
      <CurrencyList {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
}
