import { createStore } from 'zustand/vanilla';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const snackbarStore = createStore<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

export function showSnackbar(text: string, action?: SnackbarMessage['action']): void {
  snackbarStore.setState({ message: { text, action } });
}

export function hideSnackbar(): void {
  snackbarStore.setState({ message: null });
}
