import { useTranslation } from 'react-i18next';
import { DOCUMENT_KINDS, type DocumentKind, type LibraryDocument } from '../../domain/document';
import { countByKind } from '../../lib/library/documentSelection';
import { SegmentedControl } from '../SegmentedControl';

interface KindControlProps {
  /** The documents of both kinds. */
  documents: readonly LibraryDocument[];
  kind: DocumentKind;
  onSelect: (kind: DocumentKind) => void;
}

export function KindControl({ documents, kind, onSelect }: KindControlProps) {
  const { t } = useTranslation();
  const counts = countByKind(documents);
  const options = DOCUMENT_KINDS.map((value) => {
    const name = t(`library.kind.${value}`);
    return { value, label: documents.length > 0 ? `${name} · ${counts[value]}` : name };
  });
  return <SegmentedControl options={options} selectedValue={kind} onSelect={onSelect} />;
}
