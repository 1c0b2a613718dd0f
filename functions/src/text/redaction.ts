/** Users see this text in a summary. */
export const REDACTION_MARK = '[gizlendi]';

const SEPARATOR = '[-. \\u00a0]{0,2}';

/** IBANs come first, because their digit groups can also match the shorter patterns. */
const PERSONAL_DATA_PATTERNS = {
  turkishIban: /TR(?:[-\s]{0,3}\d){22,26}/gi,
  foreignIban: /\b[A-Z]{2}\d\d ?[A-Z\d]{4}(?: ?\d{4}){2,6}(?: ?\d{1,3})?\b/g,
  ibanWithoutCountry: /(?<!\d)\d\d(?: ?\d{4}){5} ?\d\d(?!\d)/g,
  // The check digits are not verified: a mistyped number still identifies a person.
  nationalIdentityNumber: /(?<!\d)[1-9](?:\d{10}|\d\d \d{3} \d{3} \d\d)(?!\d)/g,
  mobileNumber: new RegExp(
    `(?<!\\d)\\(?(?:(?:\\+ ?|00)?90\\)?${SEPARATOR})?(?:\\(?0\\)?${SEPARATOR})?\\(?5\\d\\d\\)?` +
      `${SEPARATOR}\\d{3}${SEPARATOR}\\d\\d${SEPARATOR}\\d\\d(?!\\d)`,
    'g',
  ),
};

/** Replaces national identity numbers, IBANs and Turkish mobile numbers with `REDACTION_MARK`. */
export function redactPersonalData(text: string): string {
  return Object.values(PERSONAL_DATA_PATTERNS).reduce(
    (redactedText, pattern) => redactedText.replace(pattern, REDACTION_MARK),
    text,
  );
}
