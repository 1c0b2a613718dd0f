import { z } from 'zod';

/** A calendar day, `YYYY-MM-DD`. */
export const isoDateSchema = z.iso.date();
export type IsoDate = string;

/** An instant in the format of `Date.toISOString()`. The fixed width makes string order equal time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export type Timestamp = string;

export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Crawled URLs are opened on the phone, so only `http` and `https` are valid. */
export const webUrlSchema = z.string().regex(/^https?:\/\/\S+$/i);
