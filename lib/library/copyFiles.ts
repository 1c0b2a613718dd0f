import { z } from 'zod';
import { revisionSchema, type DocumentFormat, type Revision } from '../../domain/document';
import type { FileStorage } from '../../services/storage/FileStorage';
import { yieldToEventLoop } from '../async';
import { foldWords } from '../search/searchText';

export const DOWNLOAD_DIRECTORY = 'downloads';
const FOLD_BATCH_PAGE_COUNT = 50;

/** The JSON files that are stored beside a downloaded file. */
interface Sidecars {
  pages: string[];
  foldedPages: string[];
  revisions: Revision[];
}
export type SidecarName = keyof Sidecars;

const SIDECAR_NAMES = ['pages', 'foldedPages', 'revisions'] as const;
const SIDECAR_SCHEMAS: { [Name in SidecarName]: z.ZodType<Sidecars[Name]> } = {
  pages: z.array(z.string()),
  foldedPages: z.array(z.string()),
  revisions: z.array(revisionSchema),
};

export function createLocalPath(copyId: string, format: DocumentFormat): string {
  const filePath = `${DOWNLOAD_DIRECTORY}/${copyId}.${format}`;
  return format === 'html' ? getSidecarPath(filePath, 'pages') : filePath;
}

function getSidecarPath(localPath: string, name: SidecarName): string {
  return `${localPath.slice(0, localPath.indexOf('.'))}.${name}.json`;
}

/** Returns the paths of all files that make up one copy. */
export function getCopyPaths(localPath: string): string[] {
  return [localPath, ...SIDECAR_NAMES.map((name) => getSidecarPath(localPath, name))];
}

async function foldPages(pages: string[]): Promise<string[]> {
  const foldedPages: string[] = [];
  for (const page of pages) {
    foldedPages.push(foldWords(page));
    if (foldedPages.length % FOLD_BATCH_PAGE_COUNT === 0) await yieldToEventLoop();
  }
  return foldedPages;
}

export async function writeSidecars(
  fileStorage: FileStorage,
  localPath: string,
  content: Omit<Sidecars, 'foldedPages'>,
): Promise<void> {
  const sidecars: Sidecars = { ...content, foldedPages: await foldPages(content.pages) };
  for (const name of SIDECAR_NAMES) {
    await fileStorage.writeText(getSidecarPath(localPath, name), JSON.stringify(sidecars[name]));
  }
}

/** Rejects when the file is missing or corrupt. */
export async function readSidecar<Name extends SidecarName>(
  fileStorage: FileStorage,
  localPath: string,
  name: Name,
): Promise<Sidecars[Name]> {
  const json = await fileStorage.readText(getSidecarPath(localPath, name));
  return SIDECAR_SCHEMAS[name].parse(JSON.parse(json));
}
