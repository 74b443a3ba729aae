const PRODUCT_FORMATS = { 8: 'ean8', 12: 'upca', 13: 'ean13' };

// EAN, UPC and ITF-14 weigh their digits 1, 3, 1, 3… from the right.
export function hasRightCheckDigit(digits) {
  const weighted = Array.from(
    digits,
    (digit, index) => ((digits.length - index) % 2 === 0 ? 3 : 1) * Number(digit),
  );
  return weighted.reduce((total, value) => total + value, 0) % 10 === 0;
}

// The format that a till would expect for this text, if it is a valid product number.
export function productFormatOf(text) {
  return /^\d+$/.test(text) && hasRightCheckDigit(text) ? PRODUCT_FORMATS[text.length] : undefined;
}
