import { DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';
import { z } from 'zod';
import { type ApiError, createValidationError } from '../../errors.ts';

const CFDI_NAMESPACE = 'http://www.sat.gob.mx/cfd/4';
const STAMP_NAMESPACE = 'http://www.sat.gob.mx/TimbreFiscalDigital';

export interface Cfdi {
  uuid: string;
  currency: string;
  issuerRfc: string;
  receiverRfc: string;
  /** In pesos, as written in the file. */
  subtotal: string;
  total: string;
}

export function createCfdiError(code: string, message: string): ApiError {
  return createValidationError({ path: 'xml', code, message });
}

function parseRootElement(xml: Buffer): Element {
  try {
    const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      new TextDecoder().decode(xml).trim(),
      'text/xml',
    );
    if (document.documentElement && !document.doctype) return document.documentElement;
  } catch {
    throw createCfdiError('cfdi_malformed', 'must be well-formed XML in UTF-8');
  }
  throw createCfdiError('cfdi_malformed', 'must not have a document type declaration');
}

function findChild(parent: Element, namespace: string, localName: string): Element | undefined {
  return [...parent.getElementsByTagNameNS(namespace, localName)].find(
    (element) => element.parentNode === parent,
  );
}

function readAttribute(element: Element | undefined, name: string): string {
  const value = element?.getAttribute(name)?.trim();
  if (!value) throw createCfdiError('cfdi_malformed', `attribute ${name} is missing`);
  return value;
}

function readStampUuid(root: Element): string {
  const complement = findChild(root, CFDI_NAMESPACE, 'Complemento');
  const stamp = complement && findChild(complement, STAMP_NAMESPACE, 'TimbreFiscalDigital');
  const uuid = z.guid().safeParse(stamp?.getAttribute('UUID')?.trim());
  if (!uuid.success) {
    throw createCfdiError('cfdi_unstamped', 'must have a TimbreFiscalDigital with a UUID');
  }
  return uuid.data.toUpperCase();
}

/** Reads a stamped CFDI 4.0 by namespace, whatever its prefixes. It does not verify the seals. */
export function parseCfdi(xml: Buffer): Cfdi {
  const root = parseRootElement(xml);
  if (root.localName !== 'Comprobante') {
    throw createCfdiError('cfdi_malformed', 'root element must be Comprobante');
  }
  if (root.namespaceURI !== CFDI_NAMESPACE || root.getAttribute('Version') !== '4.0') {
    throw createCfdiError('cfdi_wrong_version', `must be version 4.0 in ${CFDI_NAMESPACE}`);
  }
  return {
    uuid: readStampUuid(root),
    currency: readAttribute(root, 'Moneda'),
    issuerRfc: readAttribute(findChild(root, CFDI_NAMESPACE, 'Emisor'), 'Rfc').toUpperCase(),
    receiverRfc: readAttribute(findChild(root, CFDI_NAMESPACE, 'Receptor'), 'Rfc').toUpperCase(),
    subtotal: readAttribute(root, 'SubTotal'),
    total: readAttribute(root, 'Total'),
  };
}
