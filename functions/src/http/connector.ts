import type { X509Certificate } from 'node:crypto';
import type { LookupFunction, Socket } from 'node:net';
import { rootCertificates as bundledRootCertificates, TLSSocket } from 'node:tls';
import { buildConnector } from 'undici';
import { downloadIntermediates, type CertificateDownloader } from './certificateChain';

const INCOMPLETE_CHAIN_CODES: unknown[] = [
  'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
  'UNABLE_TO_GET_ISSUER_CERT_LOCALLY',
];

interface ConnectorOptions {
  lookup: LookupFunction;
  rootCertificates: readonly string[] | undefined;
  downloadCertificate: CertificateDownloader;
}

function isIncompleteChainError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && INCOMPLETE_CHAIN_CODES.includes(error.code);
}

function openSocket(connector: buildConnector.connector, target: buildConnector.Options): Promise<Socket> {
  return new Promise((resolve, reject) => {
    connector(target, (error, socket) => (error ? reject(error) : resolve(socket)));
  });
}

/** A failed handshake does not expose the certificate. This unverified one carries no request. */
async function readLeafCertificate(
  target: buildConnector.Options,
  lookup: LookupFunction,
): Promise<X509Certificate> {
  const socket = await openSocket(buildConnector({ lookup, rejectUnauthorized: false }), target);
  const certificate = socket instanceof TLSSocket ? socket.getPeerX509Certificate() : undefined;
  socket.destroy();
  if (!certificate) throw new Error(`Server with hostname=${target.hostname} sent no certificate`);
  return certificate;
}

/** Opens verified connections. Like a browser, it completes a chain that lacks its intermediates. */
export function createConnector(options: ConnectorOptions): buildConnector.connector {
  const { lookup, rootCertificates, downloadCertificate } = options;
  const defaultConnector = buildConnector({ lookup, ca: rootCertificates && [...rootCertificates] });
  const connectorsByHostname = new Map<string, buildConnector.connector>();

  async function connectWithCompletedChain(target: buildConnector.Options): Promise<Socket> {
    const roots = rootCertificates ?? bundledRootCertificates;
    const leaf = await readLeafCertificate(target, lookup);
    const intermediates = await downloadIntermediates(leaf, roots, downloadCertificate);
    const connector = buildConnector({ lookup, ca: [...roots, ...intermediates] });
    connectorsByHostname.set(target.hostname, connector);
    return openSocket(connector, target);
  }

  async function connectVerified(target: buildConnector.Options): Promise<Socket> {
    try {
      return await openSocket(connectorsByHostname.get(target.hostname) ?? defaultConnector, target);
    } catch (error) {
      if (!isIncompleteChainError(error)) throw error;
      return connectWithCompletedChain(target);
    }
  }

  return (target, callback) => {
    connectVerified(target).then(
      (socket) => callback(null, socket),
      (error: Error) => callback(error, null),
    );
  };
}
