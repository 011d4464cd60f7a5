import { createLineParser, type ParseResult } from './input.ts';
import { normalizeIdentifier } from './text.ts';

export const CFDI_FIELDS = ['rfc', 'taxLegalName', 'taxRegime', 'taxPostalCode'] as const;
export type CfdiField = (typeof CFDI_FIELDS)[number];
export type TaxData = Record<CfdiField, string | null>;

export const MAX_TAX_LEGAL_NAME_LENGTH = 254;

const COMPANY_RFC_LENGTH = 12;

export type TaxpayerKind = 'person' | 'company';

export interface TaxRegime {
  code: string;
  /** SAT's Spanish name, as printed on the partner's tax certificate. */
  name: string;
  kinds: readonly TaxpayerKind[];
}

/** SAT's c_RegimenFiscal entries that are in force, the most common for a partner first. */
// prettier-ignore
export const TAX_REGIMES: readonly TaxRegime[] = [
  { code: '626', kinds: ['person', 'company'], name: 'Régimen Simplificado de Confianza' },
  { code: '612', kinds: ['person'], name: 'Personas Físicas con Actividades Empresariales y Profesionales' },
  { code: '601', kinds: ['company'], name: 'General de Ley Personas Morales' },
  { code: '605', kinds: ['person'], name: 'Sueldos y Salarios e Ingresos Asimilados a Salarios' },
  { code: '625', kinds: ['person'], name: 'Régimen de las Actividades Empresariales con ingresos a través de Plataformas Tecnológicas' },
  { code: '621', kinds: ['person'], name: 'Incorporación Fiscal' },
  { code: '603', kinds: ['company'], name: 'Personas Morales con Fines no Lucrativos' },
  { code: '606', kinds: ['person'], name: 'Arrendamiento' },
  { code: '607', kinds: ['person'], name: 'Régimen de Enajenación o Adquisición de Bienes' },
  { code: '608', kinds: ['person'], name: 'Demás ingresos' },
  { code: '610', kinds: ['person', 'company'], name: 'Residentes en el Extranjero sin Establecimiento Permanente en México' },
  { code: '611', kinds: ['person'], name: 'Ingresos por Dividendos (socios y accionistas)' },
  { code: '614', kinds: ['person'], name: 'Ingresos por intereses' },
  { code: '615', kinds: ['person'], name: 'Régimen de los ingresos por obtención de premios' },
  { code: '616', kinds: ['person'], name: 'Sin obligaciones fiscales' },
  { code: '620', kinds: ['company'], name: 'Sociedades Cooperativas de Producción que optan por diferir sus ingresos' },
  { code: '622', kinds: ['company'], name: 'Actividades Agrícolas, Ganaderas, Silvícolas y Pesqueras' },
  { code: '624', kinds: ['company'], name: 'Coordinados' },
];

/** `rfc` must be normalized. */
export function getTaxpayerKind(rfc: string): TaxpayerKind {
  return rfc.length === COMPANY_RFC_LENGTH ? 'company' : 'person';
}

/** The regimes that fit the kind of `rfc`; all of them when `rfc` is null. */
export function listTaxRegimes(rfc: string | null): readonly TaxRegime[] {
  if (rfc === null) return TAX_REGIMES;
  return TAX_REGIMES.filter((regime) => regime.kinds.includes(getTaxpayerKind(rfc)));
}

export function isRegimeAllowed(regimeCode: string, rfc: string | null): boolean {
  return listTaxRegimes(rfc).some((regime) => regime.code === regimeCode);
}

export function parseTaxRegime(input: string): ParseResult {
  const code = normalizeIdentifier(input);
  return isRegimeAllowed(code, null) ? { value: code } : { errorCode: 'unknown_tax_regime' };
}

export function parsePostalCode(input: string): ParseResult {
  const postalCode = normalizeIdentifier(input);
  return /^\d{5}$/.test(postalCode) ? { value: postalCode } : { errorCode: 'invalid_postal_code' };
}

export const parseTaxLegalName = createLineParser(MAX_TAX_LEGAL_NAME_LENGTH);

/** The fields that a CFDI needs and `profile` lacks, whether or not the partner wants a CFDI. */
export function listMissingCfdiFields(profile: TaxData): CfdiField[] {
  return CFDI_FIELDS.filter((field) => !profile[field]);
}
