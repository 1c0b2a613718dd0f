const PRIVATE_HOSTNAME = /^(?:localhost|(?:127\.\d+|10\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** `URL` leaves these unencoded, and Android's `java.net.URI` rejects them. */
const INVALID_URI_CHARACTERS = /[[\]{}|\\^`]|%(?![\da-f]{2})/gi;

/** True for an `http` URL, which phones block. A private address with an explicit port has no HTTPS form. */
export function needsHttpsUpgrade(fileUrl: string): boolean {
  const { protocol, hostname, port } = new URL(fileUrl);
  return protocol === 'http:' && !(port !== '' && PRIVATE_HOSTNAME.test(hostname));
}

/** Returns the URLs to try for `fileUrl`, in order. */
export function getDownloadUrls(fileUrl: string): string[] {
  const { origin, hostname, pathname, search } = new URL(fileUrl);
  const target = (pathname + search).replace(INVALID_URI_CHARACTERS, encodeURIComponent);
  return needsHttpsUpgrade(fileUrl) ? [`https://${hostname}${target}`, origin + target] : [origin + target];
}
