export function LicenceCountdownCard(_props: { placement: 'feed' | 'more'; style?: object }) {
  return null;
}
