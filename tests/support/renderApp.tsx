import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../app/App';
import { setOnline } from './testServices';

const FLUSH_DURATION_MS = 50;
const FLUSH_ROUND_COUNT = 3;

/** Runs `action`, then the promises, short timers and renders that follow from it. */
export async function runAndFlush(action: () => unknown = () => undefined) {
  await act(async () => void action());
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
  }
}

/** Launches the whole app and waits for its first sync. */
export async function renderApp(services) {
  render(<App services={services} />);
  await runAndFlush();
  return services;
}

/** Ends the app and launches it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function pressElement(element) {
  await runAndFlush(() => fireEvent.press(element));
}

export const pressButton = (name: string | RegExp) => pressElement(screen.getByRole('button', { name }));
export const pressRadio = (name: string | RegExp) => pressElement(screen.getByRole('radio', { name }));
export const pressTab = (name: string) => pressElement(screen.getByRole('tab', { name }));
export const pressText = (text: string | RegExp) => pressElement(screen.getByText(text));

export async function typeText(fieldLabel: string, text: string) {
  await runAndFlush(() => fireEvent.changeText(screen.getByLabelText(fieldLabel), text));
}

export async function openFromMore(name: RegExp) {
  await pressTab('More');
  await pressButton(name);
}

/** Sends the app to the background and back, which starts a sync. */
export async function returnToForeground(services) {
  await runAndFlush(() => {
    services.device.emitForeground(false);
    services.device.emitForeground(true);
  });
}

export async function changeConnection(services, isOnline: boolean) {
  await runAndFlush(() => setOnline(services, isOnline));
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp): string[] {
  // FlashList recycles its cells, so their order in the tree differs from their `index`.
  const getRowIndex = (element) => (element ? (element.props.index ?? getRowIndex(element.parent)) : 0);
  return screen
    .queryAllByText(pattern)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map((element) => element.children.join(''));
}
