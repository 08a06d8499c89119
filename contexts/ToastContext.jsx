import { createContext, use, useState } from 'react';

const ToastContext = createContext(null);

/** `Host` draws the current toast; a new one replaces the last. */
export function ToastProvider({ Host, children }) {
  const [toast, setToast] = useState(null);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Host toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns `showToast({ message, title?, tone?, icon?, actionLabel?, onPress? })`; null hides it. */
export const useToast = () => use(ToastContext);
