import { createTextPdf } from '../../../../dev/sites/files/pdf';
import type { Resource } from '../../../../functions/src/http/HttpClient';

const TOPICS = [
  'Amaç',
  'Kapsam',
  'Başvuru',
  'Lisans',
  'Vize',
  'İtiraz',
  'Ceza',
  'Ödül',
  'Sağlık',
  'Yürürlük',
];

/** Returns the heading and the text of each article. Article N has a period of N + 100 days. */
export function createArticles(articleCount = 3): string[] {
  return Array.from({ length: articleCount }, (_, index) => {
    const topic = `${TOPICS[index % TOPICS.length]}`;
    return [
      topic,
      `MADDE ${index + 1} – (1) ${topic} ile ilgili işlemler, kulübün yazılı başvurusu üzerine yönetim kurulu ` +
        `tarafından incelenir ve en geç ${index + 101} gün içinde karara bağlanarak ilgililere bildirilir.`,
    ];
  }).flat();
}

export function replaceText(paragraphs: string[], previousText: string, currentText: string): string[] {
  return paragraphs.map((paragraph) => paragraph.replace(previousText, currentText));
}

/** Files that differ only in `generation` have the same text and different bytes. */
export function createRegulationPdf({ dayCount = 102, generation = 0 } = {}): Promise<Buffer> {
  return createTextPdf({
    paragraphs: replaceText(createArticles(), '102 gün', `${dayCount} gün`),
    createdAt: new Date(Date.UTC(2026, 0, 1, 0, 0, generation)),
  });
}

export function createPageHtml(heading: string, body: string, sidebar = ''): string {
  return `<!doctype html><html><head><meta charset="utf-8"><title>Federasyon</title></head>
    <body><main><h1>${heading}</h1>${body}</main><aside>${sidebar}</aside></body></html>`;
}

export function createParagraphsHtml(paragraphs: string[]): string {
  return paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('');
}

export function createResource(
  content: Buffer | string,
  url = 'https://federasyon.example/mevzuat',
): Resource {
  return { url, bytes: Buffer.from(content) };
}
