import type { Response } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { readFile } from '../files/file-store.ts';
import type { CfdiFormat } from './schemas.ts';
import { getPayout } from './select-payouts.ts';

export async function sendCfdiFile(
  dependencies: Dependencies,
  response: Response,
  { payoutId, format }: { payoutId: string; format: CfdiFormat },
): Promise<void> {
  const payout = await getPayout(dependencies.db, payoutId);
  const fileId = format === 'pdf' ? payout.cfdiPdfKey : payout.cfdiXmlKey;
  if (!fileId) throw createNotFoundError('CFDI');
  const file = await readFile(dependencies, fileId, 'private');
  // A browser would run scripts embedded in XML that it shows inline.
  const disposition = format === 'pdf' ? 'inline' : 'attachment';
  response
    .setHeader('Content-Disposition', `${disposition}; filename="${payout.cfdiUuid}.${format}"`)
    .type(file.contentType)
    .send(file.content);
}
