export function useLicenceBranchId(): string | undefined {
  return undefined;
}
