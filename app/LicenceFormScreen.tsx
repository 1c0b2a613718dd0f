export function LicenceFormScreen() {
  return null;
}
