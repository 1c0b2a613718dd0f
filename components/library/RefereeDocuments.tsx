export function RefereeDocuments(_props: { federationIds: readonly string[] }) {
  return null;
}
