import { SOURCE_JOBS } from '../../domain/sourceStatus';
import type { RegistryEntry } from '../../functions/src/sources/registry';
import { checkFederation, type Clients, type JobCheck } from './checkFederation';

export interface SourceCheckDependencies extends Clients {
  registry: RegistryEntry[];
  output: Pick<Console, 'log' | 'error' | 'table'>;
}

interface FederationResult {
  federationId: string;
  checks: JobCheck[];
}

const USAGE = `Usage: npm run check-sources -- [FEDERATION_ID...]

Runs the announcement, document and calendar jobs against the federations' sites and prints what they
found. It writes nothing. Without FEDERATION_ID it checks every federation.`;

const EXIT_CODES = { success: 0, sourceFailure: 1, usage: 2 };
const CONCURRENT_FEDERATION_COUNT = 4;
const MAX_PRINTED_PROBLEM_COUNT = 5;

function formatCheck({ state, recordCount }: JobCheck): string {
  return recordCount > 0 ? `${state} (${recordCount})` : state;
}

function formatProblems({ job, problems }: JobCheck): string[] {
  const lines = problems.slice(0, MAX_PRINTED_PROBLEM_COUNT);
  if (problems.length > lines.length) lines.push(`${problems.length - lines.length} more problems`);
  return lines.map((line) => `    ${job}: ${line}`);
}

/** Returns one row per federation, and a last row with the number of federations and records per job. */
function createCoverageTable(results: FederationResult[]) {
  const table: Record<string, Record<string, string>> = {};
  for (const { federationId, checks } of results) {
    table[federationId] = Object.fromEntries(checks.map((check) => [check.job, formatCheck(check)]));
  }
  const totals = SOURCE_JOBS.map((job): [string, string] => {
    const jobChecks = results.flatMap(({ checks }) => checks.filter((check) => check.job === job));
    const okCount = jobChecks.filter(({ state }) => state === 'ok').length;
    const recordCount = jobChecks.reduce((sum, check) => sum + check.recordCount, 0);
    return [job, `${okCount}/${results.length} ok (${recordCount})`];
  });
  return { ...table, TOTAL: Object.fromEntries(totals) };
}

async function checkFederations(entries: RegistryEntry[], clients: Clients, output: Pick<Console, 'error'>) {
  const pendingEntries = entries.values();
  const results: FederationResult[] = [];
  async function checkPendingEntries(): Promise<void> {
    for (const entry of pendingEntries) {
      const federationId = entry.federation.id;
      const checks = await checkFederation(entry, clients);
      results.push({ federationId, checks });
      const summary = checks.map((check) => `${check.job} ${formatCheck(check)}`).join(', ');
      const progressLine = `[${results.length}/${entries.length}] ${federationId}: ${summary}`;
      output.error([progressLine, ...checks.flatMap(formatProblems)].join('\n'));
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_FEDERATION_COUNT }, checkPendingEntries));
  return results.sort((left, right) => left.federationId.localeCompare(right.federationId));
}

/** Runs the `check-sources` command and resolves to its exit code. Progress goes to `output.error`. */
export async function runSourceChecks(
  commandArguments: string[],
  { registry, output, ...clients }: SourceCheckDependencies,
): Promise<number> {
  if (commandArguments.includes('--help') || commandArguments.includes('-h')) {
    output.log(USAGE);
    return EXIT_CODES.success;
  }
  const knownIds = registry.map(({ federation }) => federation.id);
  const unknownId = commandArguments.find((id) => !knownIds.includes(id));
  if (unknownId !== undefined) {
    output.error(`Unknown FEDERATION_ID=${unknownId}. Valid ids: ${knownIds.join(', ')}\n\n${USAGE}`);
    return EXIT_CODES.usage;
  }

  const selectedIds = commandArguments.length > 0 ? commandArguments : knownIds;
  const entries = registry.filter(({ federation }) => selectedIds.includes(federation.id));
  output.error(`Checking ${entries.length} of ${registry.length} federations`);
  const results = await checkFederations(entries, clients, output);
  output.table(createCoverageTable(results));
  const states = results.flatMap(({ checks }) => checks.map(({ state }) => state));
  return states.includes('failing') || states.includes('blocked')
    ? EXIT_CODES.sourceFailure
    : EXIT_CODES.success;
}
