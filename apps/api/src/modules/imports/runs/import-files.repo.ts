import { eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../../db/client';
import { getOnlyRow } from '../../../db/rows';
import { importFileChunks, importFiles } from '../../../db/schema/imports';

const CHUNK_BYTES = 1024 * 1024;

export function listRunFiles(db: Executor, runId: string) {
  return db
    .select()
    .from(importFiles)
    .where(eq(importFiles.runId, runId))
    .orderBy(importFiles.name);
}

export async function insertRunFile(
  tx: Executor,
  runId: string,
  name: string,
  content: Buffer,
): Promise<void> {
  const file = getOnlyRow(
    await tx.insert(importFiles).values({ runId, name, byteCount: content.length }).returning(),
  );
  for (let byteOffset = 0; byteOffset < content.length; byteOffset += CHUNK_BYTES) {
    await tx.insert(importFileChunks).values({
      fileId: file.id,
      byteOffset,
      content: content.subarray(byteOffset, byteOffset + CHUNK_BYTES),
    });
  }
}

export async function readFileContent(db: Executor, fileId: string): Promise<Buffer> {
  const chunks = await db
    .select()
    .from(importFileChunks)
    .where(eq(importFileChunks.fileId, fileId))
    .orderBy(importFileChunks.byteOffset);
  return Buffer.concat(chunks.map((chunk) => chunk.content));
}

export async function deleteRunFile(tx: Executor, fileId: string): Promise<void> {
  await tx.delete(importFiles).where(eq(importFiles.id, fileId));
}

/** Keeps the names and sizes for the history. */
export async function deleteRunContent(tx: Executor, runId: string): Promise<void> {
  const fileIds = tx
    .select({ id: importFiles.id })
    .from(importFiles)
    .where(eq(importFiles.runId, runId));
  await tx.delete(importFileChunks).where(inArray(importFileChunks.fileId, fileIds));
}
