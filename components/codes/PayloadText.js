import { readableText } from '../../codes/payload';
import { AppText } from '../basics/AppText';

function typeFor(text) {
  if (text.length <= 24) return 'payloadLarge';
  return text.length <= 80 ? 'payloadMedium' : 'payload';
}

export function PayloadText({ code, ...props }) {
  const text = readableText(code);
  return (
    <AppText type={typeFor(text)} selectable {...props}>
      {text}
    </AppText>
  );
}
