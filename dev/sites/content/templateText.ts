import { foldText } from '../../../domain/turkishText';
import type { Random } from '../random';
import { GRAMMATICAL_CASES, inflectName } from './turkishSuffixes';

export type TemplateVariables = Record<string, string | number | undefined>;

const ALTERNATIVES_PATTERN = /\[([^[\]]*)\]/g;
const PLACEHOLDER_PATTERN = /\{(\w+)(?::(\w+))?\}/g;

/** Replaces each `[first|second]` group in `template` with one of its alternatives. */
export function selectAlternatives(template: string, random: Random): string {
  return template.replace(ALTERNATIVES_PATTERN, (_, group: string) => random.pickElement(group.split('|')));
}

/** Replaces `{city}` with its value and `{city:loc}` with the inflected value. Unknown names stay as they are. */
export function fillPlaceholders(template: string, variables: TemplateVariables): string {
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string, caseName?: string) => {
    const value = variables[name];
    if (value === undefined) return placeholder;
    const grammaticalCase = GRAMMATICAL_CASES.find((candidate) => candidate === caseName);
    return grammaticalCase ? inflectName(String(value), grammaticalCase) : String(value);
  });
}

export function createSlug(title: string): string {
  return (
    foldText(title)
      .replaceAll('’', '')
      .match(/[a-z0-9]+/g) ?? ['duyuru']
  ).join('-');
}
