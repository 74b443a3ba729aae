import { meaningOf } from '../codes/meaning/meaningOf';
import { readableText } from '../codes/payload';
import { useDevice } from '../contexts/DeviceContext';
import { useToast } from '../contexts/ToastContext';
import { TEXT } from '../locales/en';

// `copyCodeQuietly` resolves to whether it worked, and `report` turns that into a toast.
export function useCopy() {
  const { clipboard } = useDevice();
  const toast = useToast();

  const copyQuietly = (text, isSensitive = false) =>
    clipboard.write(text, { isSensitive }).catch((error) => {
      console.warn(`Copying failed: ${error.message}`);
      return false;
    });

  function report(isCopied) {
    toast.show(isCopied ? TEXT.actions.copied : TEXT.failures.copy);
    return isCopied;
  }

  const copyCodeQuietly = (code) => copyQuietly(readableText(code), meaningOf(code).isSecret);

  return {
    copyCode: (code) => copyCodeQuietly(code).then(report),
    copySecret: (text) => copyQuietly(text, true).then(report),
    copyCodeQuietly,
    report,
  };
}
