import { mapValues, pick, pickBy } from 'es-toolkit';
import * as z from 'zod';

/** SQLite stores a boolean as 0 or 1. */
export type WithIntegerBooleans<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean | undefined ? number : Entity[Field];
};

export function encodeBooleans<Entity extends object>(entity: Entity): WithIntegerBooleans<Entity> {
  const row = mapValues(entity, value => (typeof value === 'boolean' ? Number(value) : value));
  return row as WithIntegerBooleans<Entity>;
}

export function listBooleanFields(schema: z.ZodObject): string[] {
  return Object.keys(pickBy(schema.shape, field => field instanceof z.ZodBoolean));
}

/** Returns the inverse of `encodeBooleans` for the rows of `schema`. */
export function createBooleanDecoder<Schema extends z.ZodObject>(schema: Schema) {
  const columns = listBooleanFields(schema);
  return (row: Record<string, unknown>) =>
    ({ ...row, ...mapValues(pick(row, columns), Boolean) }) as z.infer<Schema>;
}
