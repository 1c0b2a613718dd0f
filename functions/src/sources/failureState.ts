import { AccessBlockedError } from '../http/errors';

/** Returns the state of a job whose sources failed with `errors`. */
export function getFailureState(errors: readonly unknown[]): 'failing' | 'blocked' {
  return errors.some((error) => error instanceof AccessBlockedError) ? 'blocked' : 'failing';
}
