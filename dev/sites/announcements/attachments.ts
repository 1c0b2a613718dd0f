import type { AttachmentKind } from '../content/templates/ItemTemplate';
import { createSlug } from '../content/templateText';
import { createDocx } from '../files/docx';
import type { Paragraph } from '../files/paragraph';
import { createTextPdf } from '../files/pdf';
import { createSpreadsheet } from '../files/spreadsheet';
import { renderFile, type Route, type SiteResponse } from '../server/Route';
import type { SiteState } from '../SiteState';
import { getNameRows } from './itemTables';
import { fillItemText, type SiteItem } from './SiteItem';

interface AttachmentTemplate {
  title: string;
  format: 'pdf' | 'docx' | 'xlsx';
  lines: string[];
}

const ATTACHMENT_TEMPLATES: Record<AttachmentKind, AttachmentTemplate> = {
  programme: {
    title: 'Eğitim programı',
    format: 'pdf',
    lines: [
      'Dersler {startDay:loc} {city} {venue:loc} başlar.',
      '09.00 Yoklama ve açılış',
      '10.00 Kuramsal ders',
      '13.30 Saha uygulaması',
      '16.00 Görüntü analizi ve değerlendirme',
      'Katılımcıların kimlik kartlarını ve spor kıyafetlerini yanlarında bulundurması gerekir.',
    ],
  },
  eventRules: {
    title: 'Reglaman',
    format: 'pdf',
    lines: [
      'Yer ve tarih: {nextCity} {venue}, {nextDates}',
      'Müsabakalara yalnızca lisansı vizeli sporcular katılabilir. Kayıtlar {deadline} tarihine kadar yapılır.',
      'Kafile listesi ve lisanslar teknik toplantıda ibraz edilir. İlk üç dereceye madalya verilir.',
    ],
  },
  notice: {
    title: 'Kurs duyurusu',
    format: 'pdf',
    lines: [
      'Kurs {courseDates} {year} tarihlerinde {city} {venue:loc} yapılacaktır.',
      'Son başvuru tarihi {deadline} olup bu tarihten sonra gelen belgeler işleme alınmayacaktır.',
      'Adaylardan antrenörlük belgesi, çalışma belgesi, sağlık raporu ve adli sicil kaydı istenir.',
      'Kontenjan {quota} kişi, katılım ücreti {fee} TL’dir.',
    ],
  },
  applicationForm: {
    title: 'Başvuru formu',
    format: 'docx',
    lines: ['Adı soyadı:', 'İli:', 'Kulübü veya kurumu:', 'E-posta adresi:', 'Tarih ve imza:'],
  },
  nameList: { title: 'İsim listesi', format: 'xlsx', lines: [] },
};

function renderAttachment(
  site: SiteState,
  item: SiteItem,
  { format, lines }: AttachmentTemplate,
): Promise<SiteResponse> {
  if (format === 'xlsx')
    return renderFile(site, format, { format, rows: getNameRows(site, item) }, createSpreadsheet);
  const paragraphs: Paragraph[] = [
    { text: item.title, style: 'title' },
    ...lines.map((line) => fillItemText(item, line)),
  ];
  return renderFile(site, format, { paragraphs }, format === 'pdf' ? createTextPdf : createDocx);
}

/** Returns the routes of the item's attached files, with their link texts. */
export function listAttachments(site: SiteState, item: SiteItem): (Route & { text: string })[] {
  if (!item.template.attachment) return [];
  const template = ATTACHMENT_TEMPLATES[item.template.attachment];
  const path = `/dosyalar/ekler/${item.id}-${createSlug(template.title)}.${template.format}`;
  return [{ path, text: template.title, render: () => renderAttachment(site, item, template) }];
}
