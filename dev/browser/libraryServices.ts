export function createBrowserLibraryServices() {
  return {};
}
