import { holdsSecret, readableText } from '../codes/payload';
import { useDevice } from '../contexts/DeviceContext';
import { useToast } from '../contexts/ToastContext';
import { TEXT } from '../locales/en';

export function useCopy() {
  const { copyText } = useDevice();
  const toast = useToast();

  return async (code) => {
    const options = { isSensitive: holdsSecret(code) };
    const isCopied = await copyText(readableText(code), options).catch(() => false);
    toast.show(isCopied ? TEXT.scan.copied : TEXT.failures.copy);
  };
}
