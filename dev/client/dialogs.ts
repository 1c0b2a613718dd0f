import { createStore } from 'zustand/vanilla';
import type { IconName } from '../../components/Icon';

interface DialogContent {
  icon: IconName;
  title: string;
  message: string;
}

interface Dialog extends DialogContent {
  buttons: { label: string; onPress: () => void }[];
}

/** The full-screen dialog that stands in for an ad network's or a store's own UI. */
export const dialogStore = createStore<Dialog | null>(() => null);

/** Resolves to the value of the chosen option. */
export function showDialog<Value>(
  content: DialogContent,
  options: { label: string; value: Value }[],
): Promise<Value> {
  return new Promise((resolve) => {
    const buttons = options.map(({ label, value }) => ({
      label,
      onPress() {
        dialogStore.setState(null, true);
        resolve(value);
      },
    }));
    dialogStore.setState({ ...content, buttons }, true);
  });
}
