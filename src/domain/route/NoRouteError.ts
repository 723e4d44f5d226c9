/** The routing service responded, but its roads do not connect the points. */
export class NoRouteError extends Error {
  override name = 'NoRouteError';
}
