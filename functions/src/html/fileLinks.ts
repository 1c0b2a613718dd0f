import type { Attachment } from '../../../domain/announcement';

/** The extension ends the path or a parameter value. */
const FORMAT_PATTERNS: [Attachment['format'], RegExp][] = [
  ['pdf', /\.pdf(?=$|[?#&])/i],
  ['word', /\.(docx?|odt|rtf)(?=$|[?#&])/i],
  ['excel', /\.(xls[xm]?|ods|csv)(?=$|[?#&])/i],
  ['image', /\.(jpe?g|png|gif|webp|avif|jfif)(?=$|[?#&])/i],
  ['other', /\.(pptx?|ppsx?|zip|rar|7z)(?=$|[?#&])/i],
];

/** Download endpoints that do not name the file's format. */
const DOWNLOAD_URL_PATTERNS = [
  /\/(download(file)?|(get|show)file|(dosya|belge|ek)[-_]?(indir|getir|goster)|indir)(\.\w+\?|[/?]\w)/i,
  /[?&](wpdmdl|download)=/i,
  /\/\/(drive\.google\.com\/(file|open|uc)|docs\.google\.com\/(document|spreadsheets))\b/i,
];

/** Returns the format of the file that `url` leads to, or `undefined` for a page. `url` can be relative. */
export function getLinkedFileFormat(url: string): Attachment['format'] | undefined {
  const format = FORMAT_PATTERNS.find(([, pattern]) => pattern.test(url))?.[0];
  if (format) return format;
  return DOWNLOAD_URL_PATTERNS.some((pattern) => pattern.test(url)) ? 'other' : undefined;
}
