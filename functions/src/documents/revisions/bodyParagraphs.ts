import { foldAligned } from '../../text/alignedFolding';
import {
  endsWithPunctuation,
  joinWrappedText,
  startsInLowerCase,
  startsWithMarker,
} from '../text/paragraphRules';
import { removeRunningLines } from './runningLines';

const DOT_LEADER = /(?:(?:[.…] ?){4}|…{2} ?)\d{1,4}$/;
const ENTRY_PAGE_NUMBER = /(?<!madde|kural|bölüm)\s\d{1,4}$/i;
const ENTRY_SCAN_LENGTH = 20;
const CONTENTS_HEADING = /^(?:icindekiler|(?:table of )?contents)\b/;

export interface Paragraph {
  text: string;
  pageNumber: number;
}

/** An entry has a dot leader, or ends with a page number and follows the heading or another such entry. */
function removeTableOfContents(paragraphs: Paragraph[]): Paragraph[] {
  let isInContents = false;
  return paragraphs.filter(({ text }) => {
    const ending = text.slice(-ENTRY_SCAN_LENGTH);
    const isEntry = isInContents && ENTRY_PAGE_NUMBER.test(ending);
    isInContents = isEntry || (text.length <= ENTRY_SCAN_LENGTH && CONTENTS_HEADING.test(foldAligned(text)));
    return !isInContents && !DOT_LEADER.test(ending);
  });
}

function joinAcrossPages(paragraphs: Paragraph[]): Paragraph[] {
  const joinedParagraphs: Paragraph[] = [];
  for (const [index, paragraph] of paragraphs.entries()) {
    const previous = joinedParagraphs.at(-1);
    const startsPage = paragraphs[index - 1]?.pageNumber !== paragraph.pageNumber;
    const isContinuation =
      startsPage && startsInLowerCase(paragraph.text) && !startsWithMarker(paragraph.text);
    // Only a paragraph of the preceding page is extended, so that its page number stays close to its text.
    if (
      isContinuation &&
      previous?.pageNumber === paragraph.pageNumber - 1 &&
      !endsWithPunctuation(previous.text)
    ) {
      previous.text = joinWrappedText([previous.text, paragraph.text]);
    } else joinedParagraphs.push(paragraph);
  }
  return joinedParagraphs;
}

/** Returns the text without what depends on its layout: headers, footers, page numbers and the contents. */
export function getBodyParagraphs(pages: string[], runningLines: Set<string>): Paragraph[] {
  const paragraphs = pages.flatMap((page, index) =>
    removeRunningLines(page, index + 1, runningLines).map((text) => ({ text, pageNumber: index + 1 })),
  );
  return joinAcrossPages(removeTableOfContents(paragraphs));
}
