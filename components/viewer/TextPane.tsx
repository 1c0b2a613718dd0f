import { useQuery } from '@tanstack/react-query';
import { useAppModel } from '../../contexts/AppModelContext';
import type { LocalDocument } from '../../lib/library/localDocuments';
import { ScreenScrollView } from '../Screen';
import { TextReader, type TextReaderProps } from './TextReader';
import { TextSkeleton } from './TextSkeleton';
import { UnreadableMessage } from './UnreadableMessage';

interface TextPaneProps extends Omit<TextReaderProps, 'pages'> {
  localDocument: LocalDocument;
}

export function TextPane({ localDocument, ...readerProps }: TextPaneProps) {
  const { library } = useAppModel();
  const { data: pages, isError } = useQuery({
    queryKey: ['documentPages', localDocument.localPath],
    queryFn: () => library.readPages(localDocument.documentId),
    staleTime: Infinity,
  });

  if (pages) return <TextReader pages={pages} {...readerProps} />;
  if (isError) return <UnreadableMessage document={localDocument.snapshot} />;
  return (
    <ScreenScrollView>
      <TextSkeleton />
    </ScreenScrollView>
  );
}
