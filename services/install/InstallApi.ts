import type { InstallRegistration } from '../../domain/install';

/** Everything that the app sends to the server. Each method signs in anonymously first. */
export interface InstallApi {
  writeInstall(registration: InstallRegistration): Promise<void>;
  /** Resolves once the server has accepted or refused the receipt. Rejects when a retry could succeed. */
  submitReceipt(receipt: string): Promise<void>;
}
