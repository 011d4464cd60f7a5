import { formatDecimalPesos } from '../../domain/money.ts';
import { type Cfdi, createCfdiError } from './parse-cfdi.ts';

/** Throws unless `cfdi` is in MXN, between the two RFCs in either direction, and for `amountMxn`. */
export function checkCfdi(
  cfdi: Cfdi,
  expected: { partnerRfc: string; operatorRfc: string; amountMxn: number },
): void {
  if (cfdi.currency !== 'MXN') {
    throw createCfdiError('cfdi_wrong_currency', `Moneda must be MXN, received ${cfdi.currency}`);
  }

  const actualRfcs = [cfdi.issuerRfc, cfdi.receiverRfc].sort().join(' and ');
  const expectedRfcs = [expected.partnerRfc, expected.operatorRfc].sort().join(' and ');
  if (actualRfcs !== expectedRfcs) {
    throw createCfdiError(
      'cfdi_rfc_mismatch',
      `RFCs must be ${expectedRfcs}, received ${actualRfcs}`,
    );
  }

  // Equal decimals parse to the same number, however many trailing zeros they have.
  const expectedPesos = formatDecimalPesos(expected.amountMxn);
  if (![cfdi.subtotal, cfdi.total].map(Number).includes(Number(expectedPesos))) {
    throw createCfdiError(
      'cfdi_amount_mismatch',
      `SubTotal or Total must be ${expectedPesos}, received ${cfdi.subtotal} and ${cfdi.total}`,
    );
  }
}
