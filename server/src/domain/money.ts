// These functions avoid Intl, whose output differs between Node and each phone's OS.

function formatWithSymbol(amountMxn: number, symbol: string): string {
  const [pesos = '', centavos] = formatDecimalPesos(Math.abs(amountMxn)).split('.');
  const groupedPesos = pesos.replace(/\B(?=(\d{3})+$)/g, ',');
  const sign = amountMxn < 0 ? '−' : '';
  return `${sign}${symbol}${groupedPesos}${centavos === '00' ? '' : `.${centavos}`}`;
}

/** Centavos as a plain decimal for files and inputs: 150000 is `1500.00`. */
export function formatDecimalPesos(amountMxn: number): string {
  return (amountMxn / 100).toFixed(2);
}

/** Centavos as a partner reads them: `$1,500` or `$427.50`. */
export function formatMoney(amountMxn: number): string {
  return formatWithSymbol(amountMxn, '$');
}

/** Centavos as a customer reads them: `MX$1,500`, which cannot be mistaken for dollars. */
export function formatCustomerMoney(amountMxn: number): string {
  return formatWithSymbol(amountMxn, 'MX$');
}
