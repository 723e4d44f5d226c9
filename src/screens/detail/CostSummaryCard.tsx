import { union } from 'es-toolkit';
import { useState } from 'react';

import { calculateCostTotals } from '../../domain/budget/costs';
import { calculateEventTotals, getAppliedRates } from '../../domain/budget/eventTotals';
import { findRate } from '../../domain/budget/exchangeRate';
import type { EventRecord } from '../../domain/events/event';
import { isTrip } from '../../domain/trips/tripLink';
import { useSettings } from '../../hooks/settings';
import { useActivities } from '../../hooks/trips';
import { RateRow } from '../costs/RateRow';
import { RateSheet } from '../costs/RateSheet';
import { CostSummary } from './CostSummary';

export interface CostSummaryCardProps {
  event: EventRecord;
}

interface TotalsWithRatesProps extends CostSummaryCardProps {
  activities: readonly EventRecord[];
}

function TotalsWithRates({ event, activities }: TotalsWithRatesProps) {
  const { currency: defaultCurrency } = useSettings();
  const [editedCurrency, setEditedCurrency] = useState<string | null>(null);
  const rates = getAppliedRates(event);
  const targetCurrency = rates[0]?.targetCurrency ?? defaultCurrency;
  const unconvertedTotals = calculateCostTotals(
    [event, ...activities].flatMap(({ budgetItems }) => budgetItems),
  );
  // The event that owns an unused rate still lists it, so that it can be removed.
  const ownRates = event.tripId === null ? rates : [];
  const foreignCurrencies = union(
    ownRates.map(rate => rate.sourceCurrency),
    unconvertedTotals.map(total => total.currency),
  ).filter(currency => currency !== targetCurrency);

  function renderRateRow(sourceCurrency: string, index: number) {
    const currencies = index === 0 ? [targetCurrency, sourceCurrency] : [sourceCurrency];
    return (
      <RateRow
        key={sourceCurrency}
        sourceCurrency={sourceCurrency}
        rate={findRate(rates, sourceCurrency)}
        addends={unconvertedTotals.filter(total => currencies.includes(total.currency))}
        onPress={() => setEditedCurrency(sourceCurrency)}
      />
    );
  }

  return (
    <>
      <CostSummary totals={calculateEventTotals(event, activities)}>
        {foreignCurrencies.map(renderRateRow)}
      </CostSummary>
      {editedCurrency !== null && (
        <RateSheet
          event={event}
          initialPair={{ sourceCurrency: editedCurrency, targetCurrency }}
          unconvertedTotals={unconvertedTotals}
          onClose={() => setEditedCurrency(null)}
        />
      )}
    </>
  );
}

/** `ActivitiesSection` shows the loading and error states of the same query. */
function TripTotals({ event }: CostSummaryCardProps) {
  const { data: activities } = useActivities(event.id);
  return activities ? <TotalsWithRates event={event} activities={activities} /> : null;
}

/** The totals of an event or a whole trip, with a row for the rate of each foreign currency. */
export function CostSummaryCard({ event }: CostSummaryCardProps) {
  return isTrip(event) ? (
    <TripTotals event={event} />
  ) : (
    <TotalsWithRates event={event} activities={[]} />
  );
}
