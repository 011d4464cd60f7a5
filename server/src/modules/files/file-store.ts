import { and, eq, inArray } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { files } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { decryptContent, encryptContent } from './encryption.ts';

type StoredFile = typeof files.$inferSelect;

/** Returns the new file's id. */
export async function saveFile(
  db: Database,
  config: Config,
  file: Omit<StoredFile, 'id'>,
): Promise<string> {
  const content =
    file.protection === 'encrypted'
      ? encryptContent(config.ENCRYPTION_KEY, file.content)
      : file.content;
  const rows = await db
    .insert(files)
    .values({ ...file, content })
    .returning({ id: files.id });
  return getOnlyRow(rows).id;
}

/** A file with another `protection` is not found, so a public route cannot read a private file. */
export async function readFile(
  { db, config }: Dependencies,
  id: string,
  protection: StoredFile['protection'],
): Promise<StoredFile> {
  const [file] = await db
    .select()
    .from(files)
    .where(and(eq(files.id, id), eq(files.protection, protection)));
  if (!file) throw createNotFoundError('File');
  if (protection !== 'encrypted') return file;
  return { ...file, content: decryptContent(config.ENCRYPTION_KEY, file.content) };
}

export async function deleteFiles(db: Database, ids: string[]): Promise<void> {
  await db.delete(files).where(inArray(files.id, ids));
}

export function buildPublicFileUrl(config: Config, id: string): string {
  return `${config.PUBLIC_URL}/files/${id}`;
}
