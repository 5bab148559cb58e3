import { create } from "zustand";

interface Toast {
  message: string;
  /** An error stays until it is dismissed or replaced; other toasts time out. */
  kind?: "info" | "error";
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts, in mount order. The last is on top of any open sheet and shows the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
