import { parseArgs } from 'node:util';
import type { Resource, ResourceKind } from '../functions/src/http/HttpClient';
import { loadResource, type InputOptions } from './inspectors/loadResource';

const USAGE = `Usage: npm run inspect -- KIND INPUT... [--url URL] [--content-type TYPE]

Prints what the crawler reads from each INPUT, a saved file or a URL, as one JSON line.

KIND
  listing       An HTML listing, an RSS or Atom feed, or WordPress JSON
  announcement  An announcement's page or file
  documents     A page of links to regulations
  document      A PDF, DOCX, DOC or HTML regulation
  calendar      An HTML, PDF, XLSX, XLS or DOCX activity calendar

Options
  --url URL            The URL that a file was saved from; the base of its relative links
  --content-type TYPE  A file's Content-Type header, such as "text/html; charset=windows-1254"`;

const USAGE_EXIT_CODE = 2;

interface Inspector {
  resourceKind: ResourceKind;
  /** Imports on demand, so that one kind does not wait for the parsers of the others. */
  loadInspector(): Promise<(resource: Resource) => object | Promise<object>>;
}

const INSPECTORS: Record<string, Inspector> = {
  listing: {
    resourceKind: 'page',
    loadInspector: async () => (await import('./inspectors/listing')).inspectListing,
  },
  announcement: {
    resourceKind: 'document',
    loadInspector: async () => (await import('./inspectors/announcements')).inspectAnnouncement,
  },
  documents: {
    resourceKind: 'page',
    loadInspector: async () => (await import('./inspectors/documents')).inspectDocuments,
  },
  document: {
    resourceKind: 'document',
    loadInspector: async () => (await import('./inspectors/documents')).inspectDocument,
  },
  calendar: {
    resourceKind: 'document',
    loadInspector: async () => (await import('./inspectors/calendar')).inspectCalendar,
  },
};

interface Command {
  inspector: Inspector;
  inputs: string[];
  options: InputOptions;
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns `undefined` for `--help`, and throws for invalid arguments. */
function parseCommand(): Command | undefined {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      url: { type: 'string' },
      'content-type': { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return undefined;
  const [kind, ...inputs] = positionals;
  if (!kind) throw new Error('Missing KIND');
  const inspector = Object.hasOwn(INSPECTORS, kind) ? INSPECTORS[kind] : undefined;
  if (!inspector) throw new Error(`Unknown KIND=${kind}`);
  if (inputs.length === 0) throw new Error('Missing INPUT');
  if (values.url !== undefined && !/^https?:$/.test(URL.parse(values.url)?.protocol ?? '')) {
    throw new Error(`--url=${values.url} is not an absolute http or https URL`);
  }
  return { inspector, inputs, options: { url: values.url, contentType: values['content-type'] } };
}

async function inspectInputs({ inspector, inputs, options }: Command): Promise<void> {
  const inspectResource = await inspector.loadInspector();
  for (const input of inputs) {
    try {
      const resource = await loadResource(input, inspector.resourceKind, options);
      console.log(JSON.stringify(await inspectResource(resource)));
    } catch (error) {
      console.log(JSON.stringify({ error: getErrorMessage(error) }));
      process.exitCode = 1;
    }
  }
}

let command: Command | undefined;
try {
  command = parseCommand();
} catch (error) {
  console.error(`${getErrorMessage(error)}\n\n${USAGE}`);
  process.exit(USAGE_EXIT_CODE);
}
if (command) await inspectInputs(command);
else console.log(USAGE);
