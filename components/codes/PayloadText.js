import { readableText } from '../../codes/payload';
import { AppText } from '../basics/AppText';

function typeFor(text, smallest) {
  if (text.length <= 24) return 'payloadLarge';
  return text.length <= 80 ? 'payloadMedium' : smallest;
}

export function PayloadText({ code, smallest = 'payload', ...props }) {
  const text = readableText(code);
  return (
    <AppText type={typeFor(text, smallest)} selectable {...props}>
      {text}
    </AppText>
  );
}
