import { sortBy } from 'es-toolkit';

import { BUDGET_CATEGORIES, type BudgetCategory } from '../../domain/budget/budgetItem';
import { EVENT_LISTS, type EventList } from '../../domain/events/event';
import { findBuiltInGenre, type Genre } from '../../domain/genres/genre';
import { createNameLookup } from '../../domain/spreadsheet/nameLookup';
import type { ValueLookups } from '../../domain/spreadsheet/readRow';
import { resources } from '../../i18n/resources';

const TRANSLATIONS = Object.values(resources);

/** Model-written names that spreadsheets use besides Wend's own. */
const SYNONYMS: Record<EventList | BudgetCategory, string[]> = {
  went: ['attended', 'visited', 'done', '参加済み', '済'],
  want: ['planned', 'wishlist', 'someday', '予定', 'いつか'],
  ticket: ['tickets', 'admission', 'チケット代', '入場料'],
  transport: ['transportation', '交通費'],
  food: ['meals', 'drinks', '食費', '食事', '飲食費'],
  lodging: ['hotel', 'accommodation', '宿泊費', 'ホテル'],
  goods: ['merch', 'merchandise', 'グッズ代', '物販'],
  other: [],
};

function listGenreNames({ id, name }: Genre): string[] {
  const builtInGenre = findBuiltInGenre(id);
  return builtInGenre
    ? TRANSLATIONS.map(({ genres }) => genres.builtIn[builtInGenre.name])
    : [name];
}

/** A user genre takes precedence over a built-in genre of the same name. */
export function createValueLookups(genres: readonly Genre[]): ValueLookups {
  return {
    findList: createNameLookup(EVENT_LISTS, list => [
      ...TRANSLATIONS.map(({ common }) => common.list[list]),
      ...SYNONYMS[list],
    ]),
    findCategory: createNameLookup(BUDGET_CATEGORIES, category => [
      ...TRANSLATIONS.map(({ common }) => common.budgetCategory[category]),
      ...SYNONYMS[category],
    ]),
    findGenre: createNameLookup(sortBy(genres, [genre => !genre.builtIn]), listGenreNames),
  };
}
