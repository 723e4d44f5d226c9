import { useFormatter } from './FormatterProvider';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;
const GIGABYTE = 1000 * MEGABYTE;

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function useFileSizeFormatter(): (sizeBytes: number) => string {
  const { formatNumber } = useFormatter();
  return sizeBytes => {
    if (sizeBytes >= GIGABYTE) {
      return `${formatNumber(sizeBytes / GIGABYTE, 1)} GB`;
    }
    if (sizeBytes >= MEGABYTE) {
      return `${formatNumber(sizeBytes / MEGABYTE, 1)} MB`;
    }
    return `${formatNumber(Math.ceil(sizeBytes / KILOBYTE))} KB`;
  };
}
