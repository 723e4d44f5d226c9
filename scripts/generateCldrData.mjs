// Extracts the part of Unicode CLDR that the app bundles, because Hermes has neither
// Intl.DisplayNames nor week data. Run it after updating the cldr-* packages. Stored amounts depend
// on the output, so its diff must not remove a currency or change an exponent.
import { copyFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { code as findIso4217Entry } from 'currency-codes';
import { compact, mapValues, pickBy, uniq, without } from 'es-toolkit';
import { get } from 'es-toolkit/compat';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = `${import.meta.dirname}/../src/domain/cldr`;
const APP_LANGUAGES = ['en', 'ja'];
/** In the order of `Date.prototype.getDay`. */
const WEEKDAY_CODES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const { availableLocales } = require('cldr-core/availableLocales.json');
const { currencyData } = require('cldr-core/supplemental/currencyData.json').supplemental;
const { metaZones } = require('cldr-core/supplemental/metaZones.json').supplemental;
const { weekData } = require('cldr-core/supplemental/weekData.json').supplemental;

function readCurrencies(locale) {
  const { main } = require(`cldr-numbers-full/main/${locale}/currencies.json`);
  return main[locale].numbers.currencies;
}

/** Lists the periods in which `code` is or was legal tender, each with its region. */
function listTenderPeriods(code) {
  return Object.entries(currencyData.region)
    .flatMap(([region, history]) =>
      history.filter(entry => code in entry).map(entry => ({ region, ...entry[code] })),
    )
    .filter(period => period._tender !== 'false');
}

function isCirculating(code) {
  return listTenderPeriods(code).some(period => period._to === undefined);
}

/** Lists the signs of `code` in the app's languages and in every locale of `regions`. */
function listSigns(code, regions) {
  const regionLocales = availableLocales.full.filter(locale =>
    regions.includes(new Intl.Locale(locale).maximize().region),
  );
  const signs = [...APP_LANGUAGES, ...regionLocales]
    .map(locale => readCurrencies(locale)[code] ?? {})
    .flatMap(entry => [entry.symbol, entry['symbol-alt-narrow'], entry['symbol-alt-variant']]);
  return without(uniq(compact(signs)), code);
}

function extractCurrency(code) {
  const regions = listTenderPeriods(code).map(period => period.region);
  const cldrFraction = currencyData.fractions[code] ?? currencyData.fractions.DEFAULT;
  const names = APP_LANGUAGES.map(language => [
    language,
    readCurrencies(language)[code]?.displayName,
  ]);
  return {
    // Stored amounts use ISO 4217's minor units. CLDR covers a currency newer than that table.
    exponent: findIso4217Entry(code)?.digits ?? Number(cldrFraction._digits),
    isCirculating: isCirculating(code),
    names: Object.fromEntries(names),
    signs: listSigns(code, regions),
  };
}

function extractFirstWeekdays() {
  const firstDays = pickBy(weekData.firstDay, (_, region) => !region.includes('-alt-'));
  return mapValues(firstDays, weekdayCode => WEEKDAY_CODES.indexOf(weekdayCode));
}

/** Lists the ids in a tree of zones, such as `America/Indiana/Knox`, whose leaves are arrays. */
function listZoneIds(tree) {
  return Object.entries(tree).flatMap(([name, child]) =>
    Array.isArray(child) ? name : listZoneIds(child).map(childId => `${name}/${childId}`),
  );
}

/** CLDR omits a city whose name follows from the id. */
function readZoneCity(zoneId, language) {
  const { main } = require(`cldr-dates-full/main/${language}/timeZoneNames.json`);
  const segments = zoneId.split('/');
  const zone = get(main[language].dates.timeZoneNames.zone, segments);
  return zone?.exemplarCity ?? segments.at(-1).replaceAll('_', ' ');
}

function extractZoneCities() {
  const zoneIds = listZoneIds(metaZones.metazoneInfo.timezone).filter(
    zoneId => zoneId.includes('/') && !zoneId.startsWith('Etc/'),
  );
  const readNames = zoneId =>
    Object.fromEntries(APP_LANGUAGES.map(language => [language, readZoneCity(zoneId, language)]));
  return Object.fromEntries(zoneIds.map(zoneId => [zoneId, readNames(zoneId)]));
}

function writeJson(fileName, value) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, JSON.stringify(value));
}

const currencyCodes = Object.keys(readCurrencies('en')).filter(
  code => findIso4217Entry(code) !== undefined || isCirculating(code),
);
writeJson(
  'currencies.json',
  Object.fromEntries(currencyCodes.map(code => [code, extractCurrency(code)])),
);
writeJson('firstWeekdays.json', extractFirstWeekdays());
writeJson('zoneCities.json', extractZoneCities());
copyFileSync(require.resolve('cldr-core/LICENSE'), `${OUTPUT_DIRECTORY}/LICENSE`);
