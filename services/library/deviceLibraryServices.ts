export function createDeviceLibraryServices() {
  return {};
}
