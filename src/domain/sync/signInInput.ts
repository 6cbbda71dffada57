export const CODE_LENGTH = 6;

/** ASCII, Devanagari, Arabic-Indic and Persian: what a number pad can type. */
const DIGITS = '0123456789०१२३४५६७८९٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';

/** The address as the app shows it. The server decides whether it is valid. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** The code after the field's text changed from `previousCode` to `text`. */
export function readCode(text: string, previousCode: string): string {
  const digits = [...text.normalize('NFKC')]
    .filter(character => DIGITS.includes(character))
    .map(digit => DIGITS.indexOf(digit) % 10)
    .join('');
  // A whole code that is pasted after typed digits replaces them.
  const isPastedAfter = digits.length >= previousCode.length + CODE_LENGTH;
  const startIndex = isPastedAfter ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
