// Constructing a formatter is slow on Hermes, and `toLocaleString` does so at every call.
const formatters = new Map<string, Intl.NumberFormat>();

/** Without `fractionDigits`, it shows as many as the value has, up to three. */
export function getNumberFormatter(language: string, fractionDigits?: number): Intl.NumberFormat {
  const key = `${language}/${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter;
}
