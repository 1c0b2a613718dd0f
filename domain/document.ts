import { z } from 'zod';
import { idSchema, timestampSchema, webUrlSchema } from './primitives';

export const DOCUMENT_KINDS = ['regulation', 'gameRule'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_FORMATS = ['pdf', 'docx', 'doc', 'html'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

const countSchema = z.int().nonnegative();

/** Article counts of a change. All are 0 when the file changed and its text did not. */
export const changeSummarySchema = z.object({
  addedCount: countSchema,
  removedCount: countSchema,
  changedCount: countSchema,
});
export type ChangeSummary = z.infer<typeof changeSummarySchema>;

export const documentSchema = z.object({
  id: idSchema,
  federationId: idSchema,
  title: z.string().min(1),
  kind: z.enum(DOCUMENT_KINDS).catch('regulation'),
  format: z.enum(DOCUMENT_FORMATS),
  /** The file itself, never a wrapper page. For `html`, the page that holds the text. */
  fileUrl: webUrlSchema,
  /** Identifies the version. It changes only together with `changedAt`. */
  contentHash: z.string(),
  sizeBytes: countSchema,
  pageCount: countSchema,
  textStatus: z.enum(['available', 'scanned', 'encrypted']),
  textChunkCount: countSchema,
  /** The check that last wrote this record. `status/sources` has the federation's latest check. */
  lastCheckedAt: timestampSchema,
  changedAt: timestampSchema.optional(),
  /** Describes the latest change. Absent when either version has no text to compare. */
  changeSummary: changeSummarySchema.optional(),
  removedAt: timestampSchema.optional(),
  updatedAt: timestampSchema,
});
export type LibraryDocument = z.infer<typeof documentSchema>;

/** A record of `documents/{id}/textChunks`. A page's `text` has one paragraph per line. */
export const textChunkSchema = z.object({
  index: countSchema,
  contentHash: z.string(),
  pages: z.array(z.object({ pageNumber: z.int().positive(), text: z.string() })),
});
export type TextChunk = z.infer<typeof textChunkSchema>;

export const articleChangeSchema = z.object({
  type: z.enum(['added', 'removed', 'changed']),
  /** "Madde 9" or "Kural 4.2". Absent for an unnumbered paragraph. */
  label: z.string().optional(),
  heading: z.string().optional(),
  /** The page in the new version. Absent for a removed article. */
  pageNumber: z.int().positive().optional(),
  segments: z.array(z.object({ type: z.enum(['unchanged', 'added', 'removed']), text: z.string() })),
});
export type ArticleChange = z.infer<typeof articleChangeSchema>;

/** A record of `documents/{id}/revisions`. */
export const revisionSchema = z.object({
  id: idSchema,
  contentHash: z.string(),
  detectedAt: timestampSchema,
  /** When the replaced version was first seen. */
  previousVersionAt: timestampSchema,
  /** Absent when either version has no text to compare. */
  changeSummary: changeSummarySchema.optional(),
  changes: z.array(articleChangeSchema),
  /** Changes left out of `changes` to keep the record within Firestore's size limit. */
  omittedChangeCount: countSchema,
});
export type Revision = z.infer<typeof revisionSchema>;
