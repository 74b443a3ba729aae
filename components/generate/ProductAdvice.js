import { productFormatOf } from '../../codes/checkDigit';
import { formatLabel, FORMATS } from '../../codes/formats';
import { TEXT } from '../../locales/en';
import { Notice } from '../basics/Notice';

// Tills expect the number on a shop's card as an EAN or UPC, and may refuse it as Code 128.
export function ProductAdvice({ text, isUsed, onChange }) {
  const format = productFormatOf(text);
  if (!format) {
    return /^\d{13}$/.test(text) ? (
      <Notice kind="quiet" message={TEXT.generate.wrongCheckDigit} />
    ) : null;
  }

  const label = formatLabel({ format });
  const other = isUsed ? FORMATS.code128.label : label;
  return (
    <Notice
      kind="info"
      message={isUsed ? TEXT.generate.productInUse(label) : TEXT.generate.productFits(label)}
      action={{ title: TEXT.generate.useFormat(other), onPress: () => onChange(!isUsed) }}
    />
  );
}
