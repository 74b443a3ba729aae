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
    const duration = toast.message.length > QUICK_READ_LENGTH ? LONG_MS : SHORT_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function useToast() {
  const setToast = use(SetToastContext);
  return {
    show: (message) => setToast({ message }),
    showFailure: (message) => setToast({ message, isFailure: true }),
    hideFailure: () => setToast((toast) => (toast?.isFailure ? null : toast)),
  };
}

export function useToastMessage() {
  return use(ToastContext)?.message;
}
