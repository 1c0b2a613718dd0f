export function FederationDocumentsScreen() {
  return null;
}
