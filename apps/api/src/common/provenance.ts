import type { Provenance } from '@salpim/contract/content';

interface ProvenanceColumns {
  references: string[];
  isModelWritten: boolean;
  reviewedAt: Date | null;
  publishedAt: Date | null;
  updatedAt: Date;
}

export function toProvenance(row: ProvenanceColumns): Provenance {
  const { publishedAt, updatedAt, reviewedAt } = row;
  return {
    updatedAt: (publishedAt && publishedAt > updatedAt ? publishedAt : updatedAt).toISOString(),
    isModelWritten: row.isModelWritten && reviewedAt === null,
    reviewedAt: reviewedAt?.toISOString() ?? null,
    references: row.references,
  };
}
