/** Quotes `text` as ISO 10303-21 clause 6.4.3 requires, so that any reader gets it back whole. */
export function formatStepString(text: string): string {
  const escapedText = text.replace(/['\\]/g, '$&$&').replace(/[^\x20-\x7e]/gu, (character) => {
    const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
    return hexDigits.length > 4
      ? `\\X4\\${hexDigits.padStart(8, '0')}\\X0\\`
      : `\\X2\\${hexDigits.padStart(4, '0')}\\X0\\`;
  });
  return `'${escapedText}'`;
}

/** A STEP real always has a decimal point. Nine decimals drop floating-point noise. */
export function formatStepReal(value: number): string {
  return value
    .toFixed(9)
    .replace(/0+$/, '')
    .replace(/^-0\.$/, '0.');
}
