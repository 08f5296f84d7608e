import { create } from 'zustand';

export const useToastStore = create(() => ({ toastId: 0, message: '', severity: 'success', isOpen: false }));

/** `severity` is 'success' or 'error'. */
export function showToast(message, severity = 'success') {
  useToastStore.setState(({ toastId }) => ({ toastId: toastId + 1, message, severity, isOpen: true }));
}

export function hideToast() {
  useToastStore.setState({ isOpen: false });
}
