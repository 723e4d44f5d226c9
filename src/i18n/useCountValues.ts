import { useFormatter } from './FormatterProvider';

/** Returns a function that builds the values of a plural message whose count can exceed 999. */
export function useCountValues() {
  const { formatNumber } = useFormatter();
  return (count: number) => ({ count, formattedCount: formatNumber(count) });
}
