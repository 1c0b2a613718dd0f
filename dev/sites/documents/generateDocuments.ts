import type { DocumentKind } from '../../../domain/document';
import { ADMINISTRATIVE_REGULATIONS } from '../content/regulations/administrativeRegulations';
import {
  CLOSING_ARTICLES,
  OPENING_ARTICLES,
  PROCEDURE_ARTICLES,
} from '../content/regulations/commonArticles';
import { MEMBER_REGULATIONS } from '../content/regulations/memberRegulations';
import type { Articles, RegulationTemplate } from '../content/regulations/RegulationTemplate';
import { COMPETITION_ARTICLES, getRuleBookArticles } from '../content/regulations/ruleBooks';
import { createSlug } from '../content/templateText';
import { createRandom } from '../random';
import type { SiteContext } from '../SiteState';

/** How a site serves a document. A `variant` other than `plain` applies to PDF files. */
export interface DocumentDelivery {
  format: 'pdf' | 'docx' | 'html';
  variant: 'plain' | 'regenerated' | 'scanned' | 'encrypted';
  /** The index links to a detail page, which links to the file. */
  isWrapped: boolean;
}

interface DocumentContent {
  title: string;
  kind: DocumentKind;
  subject?: string;
  articleLabel: 'MADDE' | 'KURAL';
  /** Articles by chapter title. */
  chapters: Record<string, Articles>;
}

export interface SiteDocument extends DocumentContent, DocumentDelivery {
  id: string;
  isListed: boolean;
  amendmentCount: number;
  /** Uploads that changed the bytes and not the text. */
  uploadCount: number;
  urlChangeCount: number;
}

const PLAIN_PDF: DocumentDelivery = { format: 'pdf', variant: 'plain', isWrapped: false };
const WRAPPED_SITE_INTERVAL = 7;
const DOCX_SHARE = 0.12;
const HTML_SHARE = 0.06;

/** The variant of the last administrative regulation of these sites. */
const UNUSUAL_VARIANTS: Record<string, DocumentDelivery['variant']> = {
  atletizm: 'scanned',
  basketbol: 'encrypted',
  eskrim: 'regenerated',
  gures: 'regenerated',
  halter: 'scanned',
  satranc: 'regenerated',
};

function getRegulationContent({ title, subject, articles }: RegulationTemplate): DocumentContent {
  const chapters = {
    'Başlangıç Hükümleri': OPENING_ARTICLES,
    'Uygulama Esasları': articles,
    'Ortak Hükümler': PROCEDURE_ARTICLES,
    'Son Hükümler': CLOSING_ARTICLES,
  };
  return { title, subject, chapters, kind: 'regulation', articleLabel: 'MADDE' };
}

function listGameRuleContents({ federation, sport }: SiteContext): DocumentContent[] {
  const title =
    sport.kind === 'team'
      ? `${federation.branchName} Resmî Oyun Kuralları`
      : `${federation.branchName} Yarışma Kuralları`;
  const directive = {
    title: 'Müsabaka Talimatı',
    subject: 'müsabakaların düzenlenmesine ve yönetimine',
    articles: COMPETITION_ARTICLES,
  };
  return [
    {
      title,
      kind: 'gameRule',
      articleLabel: 'KURAL',
      chapters: { 'Temel Kurallar': getRuleBookArticles(sport), 'Müsabaka Düzeni': COMPETITION_ARTICLES },
    },
    { ...getRegulationContent(directive), kind: 'gameRule' },
  ];
}

function selectFormat(fraction: number): DocumentDelivery['format'] {
  if (fraction < DOCX_SHARE) return 'docx';
  return fraction < DOCX_SHARE + HTML_SHARE ? 'html' : 'pdf';
}

export function generateDocuments(site: SiteContext): SiteDocument[] {
  const random = createRandom(site.seed, site.federation.id, 'documents');
  const variant = UNUSUAL_VARIANTS[site.sportId];
  const administrativeContents = random
    .shuffleElements(ADMINISTRATIVE_REGULATIONS)
    .slice(random.getInteger(0, 3))
    .map((template, index, templates) => ({
      ...getRegulationContent(template),
      ...(variant && index === templates.length - 1
        ? { variant }
        : { format: selectFormat(random.getFraction()) }),
    }));
  const contents = [
    ...MEMBER_REGULATIONS.map(getRegulationContent),
    ...administrativeContents,
    ...listGameRuleContents(site),
  ];
  const hasWrappers = site.siteIndex % WRAPPED_SITE_INTERVAL === 0;
  return contents
    .map((content) => ({ ...PLAIN_PDF, ...content }))
    .map((document) => ({
      ...document,
      id: createSlug(document.title),
      isWrapped: hasWrappers && document.format !== 'html',
      isListed: true,
      amendmentCount: 0,
      uploadCount: 0,
      urlChangeCount: 0,
    }));
}
