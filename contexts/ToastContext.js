import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SHORT_MS = 2500;
const LONG_MS = 4000;
const QUICK_READ_LENGTH = 40;

const ToastContext = createContext(null);
const SetToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsTime = toast.action || toast.message.length > QUICK_READ_LENGTH;
    const timer = setTimeout(() => setToast(null), needsTime ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

// Returns the toast's state setter: `{ message, action }` shows one, and null hides it.
export function useToast() {
  return use(SetToastContext);
}

export function useCurrentToast() {
  return use(ToastContext);
}
