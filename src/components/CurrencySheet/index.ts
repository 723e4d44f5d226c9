export { CurrencySheet, type CurrencySheetProps } from './CurrencySheet';
