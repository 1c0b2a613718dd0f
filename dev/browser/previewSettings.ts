/**
 * Reads `preview.NAME` from localStorage. Screenshots and browser tests set these keys to put a stand-in
 * into a state that a phone's system would cause, such as a denied permission.
 */
export function getPreviewSetting(name: string): string | null {
  return localStorage.getItem(`preview.${name}`);
}
