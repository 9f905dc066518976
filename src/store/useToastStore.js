import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null, footerHeight: 0 }));

/** Shows `message` briefly. `action` is an optional `{ label, onPress }`. */
export function showToast({ message, action }) {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Records the height of the focused screen's footer, which a toast must not cover. */
export function setFooterHeight(footerHeight) {
  useToastStore.setState({ footerHeight });
}
