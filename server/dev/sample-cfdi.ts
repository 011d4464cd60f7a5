import { randomUUID } from 'node:crypto';
import { formatDecimalPesos } from '../src/domain/money.ts';

const VAT_RATE = 0.16;

/** The structure of a stamped CFDI 4.0, without the seals that would make it valid before SAT. */
export function buildSampleCfdiXml({
  issuerRfc,
  receiverRfc,
  subtotalMxn,
  uuid = randomUUID(),
}: {
  issuerRfc: string;
  receiverRfc: string;
  subtotalMxn: number;
  uuid?: string;
}): Buffer {
  const subtotal = formatDecimalPesos(subtotalMxn);
  const total = formatDecimalPesos(subtotalMxn + Math.round(subtotalMxn * VAT_RATE));
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<cfdi:Comprobante xmlns:cfdi="http://www.sat.gob.mx/cfd/4" Version="4.0" TipoDeComprobante="I"
    Moneda="MXN" SubTotal="${subtotal}" Total="${total}">
  <cfdi:Emisor Rfc="${issuerRfc.replaceAll('&', '&amp;')}"/>
  <cfdi:Receptor Rfc="${receiverRfc.replaceAll('&', '&amp;')}" UsoCFDI="G03"/>
  <cfdi:Conceptos>
    <cfdi:Concepto Cantidad="1" Descripcion="Comisión por ventas" Importe="${subtotal}"/>
  </cfdi:Conceptos>
  <cfdi:Complemento>
    <tfd:TimbreFiscalDigital xmlns:tfd="http://www.sat.gob.mx/TimbreFiscalDigital" Version="1.1" UUID="${uuid}"/>
  </cfdi:Complemento>
</cfdi:Comprobante>
`);
}

/** A one-page PDF that shows `textLines`, which must be Latin-1. */
export function buildSampleCfdiPdf(textLines: string[]): Buffer {
  const shownLines = textLines.map((line) => `(${line.replace(/[\\()]/g, '\\$&')}) '`);
  const content = `BT /F1 14 Tf 24 TL 72 740 Td ${shownLines.join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = '0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const entryCount = objects.length + 1;
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(`${body}xref\n0 ${entryCount}\n${crossReferences}${trailer}`, 'latin1');
}
