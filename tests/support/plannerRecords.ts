import { createLicence, type Licence, type LicenceInput } from '../../lib/licence/licence';

export const REMOVED_AT = '2027-03-01T06:00:00.000Z';

/** By default it expires 45 days after the tests' current date. */
export function buildLicence(overrides: Partial<LicenceInput> = {}): Licence {
  return createLicence({ branchFederationId: 'yuzme', level: '2', expiryDate: '2027-04-15', ...overrides });
}
