export interface StyledParagraph {
  text: string;
  style: 'title' | 'heading' | 'body';
}

export type Paragraph = string | StyledParagraph;

/** File metadata carries a creation time. A constant default keeps the bytes reproducible. */
export const DEFAULT_CREATION_TIME = new Date('2025-01-06T09:00:00Z');

export function normalizeParagraph(paragraph: Paragraph): StyledParagraph {
  return typeof paragraph === 'string' ? { text: paragraph, style: 'body' } : paragraph;
}
