import { describeData } from '../../codes/meaning/shownText';
import { readableText } from '../../codes/payload';
import { AppText } from '../basics/AppText';

function typeFor(text, smallest) {
  if (text.length <= 24) return 'payloadLarge';
  return text.length <= 80 ? 'payloadMedium' : smallest;
}

export function PayloadText({ code, smallest = 'payload', type, ...props }) {
  const data = describeData(code);
  if (data) {
    return (
      <AppText type={type ? 'body' : 'codeTitle'} {...props}>
        {data}
      </AppText>
    );
  }

  const text = readableText(code);
  return (
    <AppText type={type ?? typeFor(text, smallest)} selectable {...props}>
      {text}
    </AppText>
  );
}
