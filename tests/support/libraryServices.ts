export function createTestLibraryServices(_core) {
  return {};
}
