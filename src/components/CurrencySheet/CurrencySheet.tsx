import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';

import {
  CIRCULATING_CURRENCY_CODES,
  getCurrencyName,
  listCurrencySigns,
} from '../../domain/budget/currencies';
import { createTextMatcher } from '../../domain/search';
import { useFormatter } from '../../i18n';
import { EmptyState } from '../EmptyState';
import { SelectionRow } from '../SelectionRow';
import { Sheet, SheetList, SheetSearchField, type SheetProps } from '../Sheet';

interface CurrencyListProps {
  value: string;
  /** Listed after `value` and, like it, also when they are not in circulation. */
  suggestedCurrencies?: readonly string[];
  /** Called after `onClose`. */
  onSelect: (currency: string) => void;
}

export type CurrencySheetProps = CurrencyListProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

const WIDELY_USED_CURRENCIES = 'USD EUR JPY GBP KRW CNY TWD HKD AUD CAD CHF SGD THB VND'.split(' ');

function CurrencyList({ value, suggestedCurrencies = [], onSelect }: CurrencyListProps) {
  const { t } = useTranslation();
  const { language, getCurrencySymbol } = useFormatter();
  const [query, setQuery] = useState('');

  const matchesQuery = createTextMatcher(query);
  const currencies = union(
    [value, ...suggestedCurrencies, ...WIDELY_USED_CURRENCIES],
    CIRCULATING_CURRENCY_CODES,
  ).filter(code => {
    const names = [getCurrencyName(code, language), getCurrencyName(code, 'en')];
    const terms = [...listCurrencySigns(code), ...names];
    return matchesQuery(terms.join(' '));
  });

  function renderCurrency({ item: code }: ListRenderItemInfo<string>) {
    const symbol = getCurrencySymbol(code);
    return (
      <SelectionRow
        title={code}
        subtitle={getCurrencyName(code, language)}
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
