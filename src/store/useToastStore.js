import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** Shows `message` briefly. `action` is an optional `{ label, onPress }`. */
export function showToast({ message, action }) {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
