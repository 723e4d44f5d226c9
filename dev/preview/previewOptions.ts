import { z } from 'zod';

const previewOptionsSchema = z.object({
  data: z.enum(['sample', 'empty', 'large', 'extreme']).default('sample'),
  /** With `seed`, selects the events that `data=large` generates. */
  eventCount: z.coerce.number().int().min(1).max(100_000).default(10_000),
  seed: z.coerce.number().int().nonnegative().default(1),
  network: z.enum(['online', 'offline']).default('online'),
  camera: z.enum(['granted', 'denied']).default('granted'),
  notifications: z.enum(['granted', 'denied']).default('granted'),
  /** The region's currency. A browser has no region setting apart from its language. */
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
});

export type PreviewOptions = z.output<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}
