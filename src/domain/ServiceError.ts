/** Why a request to the address or route server failed. */
export type ServiceFailure = 'connection' | 'busy' | 'refused' | 'invalidResponse';

/** The server responded, so the connection is not the cause of the failure. */
export class ServiceError extends Error {
  override name = 'ServiceError';
  readonly failure: Exclude<ServiceFailure, 'connection'>;

  constructor(failure: ServiceError['failure'], message: string) {
    super(message);
    this.failure = failure;
  }
}

export function getServiceFailure(error: unknown): ServiceFailure {
  return error instanceof ServiceError ? error.failure : 'connection';
}
