export function DocumentViewerScreen() {
  return null;
}
