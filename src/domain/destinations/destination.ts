import * as z from 'zod';

import { latitudeSchema, longitudeSchema } from '../route/coordinates';
import { idSchema, createErrorParams, textSchema } from '../validation';

export const MAX_DESTINATION_NAME_LENGTH = 200;
const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

const storedQuerySchema = textSchema.max(MAX_QUERY_LENGTH, createErrorParams('queryTooLong'));

/** A query that may be sent to the address search. */
export const addressQuerySchema = storedQuerySchema.min(
  MIN_QUERY_LENGTH,
  createErrorParams('queryTooShort'),
);

/** A destination apart from its row, as a series' template stores it. */
export const destinationFieldsSchema = z
  .object({
    name: textSchema
      .min(1, createErrorParams('nameRequired'))
      .max(MAX_DESTINATION_NAME_LENGTH, createErrorParams('destinationNameTooLong')),
    query: storedQuerySchema,
    address: textSchema.nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    error: 'lat and lng must both be numbers or both be null',
  });

export const destinationSchema = destinationFieldsSchema.safeExtend({ id: idSchema });

export type DestinationFields = z.infer<typeof destinationFieldsSchema>;
export type Destination = z.infer<typeof destinationSchema>;
