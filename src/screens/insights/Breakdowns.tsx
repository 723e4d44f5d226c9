import { useTranslation } from 'react-i18next';

import { BUDGET_CATEGORY_APPEARANCES } from '../../components/BudgetCategoryIcon';
import { NO_GENRE_ID } from '../../domain/eventList/eventListing';
import type { CategoryTotals, GenreTotals, TagTotals } from '../../domain/insights/insights';
import { useFormatter } from '../../i18n';
import type { HomeRequest } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { getGenreAppearance } from '../../theme';
import type { BreakdownEntry } from './BreakdownRow';
import { BreakdownSection } from './BreakdownSection';
import type { InsightsProps } from './InsightsProps';

/** The breakdowns by genre, budget category and tag. */
export function Breakdowns({ insights }: InsightsProps) {
  const { t } = useTranslation(['insights', 'common']);
  const { formatGenreName } = useFormatter();
  const navigation = useRootNavigation();
  const { genres, categories, tags, currency, period } = insights;
  const hasGenres = genres.some(({ genre }) => genre !== null);
  const year = period === 'allTime' ? undefined : period;

  function openHome(request: HomeRequest) {
    navigation.popTo('Home', { request });
  }

  function toGenreEntry({ genre, ...totals }: GenreTotals): BreakdownEntry {
    const genreId = genre?.id ?? NO_GENRE_ID;
    return {
      ...totals,
      id: genreId,
      name: genre ? formatGenreName(genre) : t('noGenre'),
      appearance: getGenreAppearance(genre?.iconKey ?? null),
      onPress: () => openHome({ kind: 'filterByGenre', genreId, year }),
    };
  }

  function toCategoryEntry({ category, ...spending }: CategoryTotals): BreakdownEntry {
    return {
      ...spending,
      id: category,
      name: t(`common:budgetCategory.${category}`),
      appearance: BUDGET_CATEGORY_APPEARANCES[category],
    };
  }

  function toTagEntry(tag: TagTotals): BreakdownEntry {
    return {
      ...tag,
      appearance: { icon: 'pound', tone: 'green' },
      onPress: () => openHome({ kind: 'filterByTag', tagId: tag.id, year }),
    };
  }

  return (
    <>
      <BreakdownSection
        label={t('byGenre')}
        entries={hasGenres ? genres.map(toGenreEntry) : []}
        currency={currency}
      />
      <BreakdownSection
        label={t('byCategory')}
        entries={categories.map(toCategoryEntry)}
        currency={currency}
      />
      <BreakdownSection
        label={t('byTag')}
        entries={tags.map(toTagEntry)}
        currency={currency}
        footnote={tags.length > 1 ? t('tagFootnote') : undefined}
      />
    </>
  );
}
