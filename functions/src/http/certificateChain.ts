import { X509Certificate } from 'node:crypto';

const MAX_INTERMEDIATE_COUNT = 3;
const CA_ISSUERS_PATTERN = /^CA Issuers - URI:(https?:\/\/\S+)$/m;

export type CertificateDownloader = (url: URL) => Promise<Buffer>;

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

/**
 * Follows CA Issuers URLs from `leaf` up to one of `rootCertificates` and returns the certificates between
 * them as PEM. A download is untrusted input, so nothing is returned unless a root has signed the chain.
 */
export async function downloadIntermediates(
  leaf: X509Certificate,
  rootCertificates: readonly string[],
  downloadCertificate: CertificateDownloader,
): Promise<string[]> {
  const roots = rootCertificates.map((pem) => new X509Certificate(pem));
  const intermediates: string[] = [];
  let certificate = leaf;
  while (intermediates.length < MAX_INTERMEDIATE_COUNT) {
    const issuerUrl = certificate.infoAccess?.match(CA_ISSUERS_PATTERN)?.[1];
    if (!issuerUrl) break;
    const issuer = new X509Certificate(await downloadCertificate(new URL(issuerUrl)));
    if (!issuer.ca || !isIssuedBy(certificate, issuer)) break;
    intermediates.push(issuer.toString());
    if (roots.some((root) => isIssuedBy(issuer, root))) return intermediates;
    certificate = issuer;
  }
  throw new Error(`Certificate with issuer=${JSON.stringify(leaf.issuer)} has no chain to a trusted root`);
}
