import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFederations, useFollowedIds } from '../../hooks/useFederations';
import { toggleItem } from '../../lib/arrays';
import { moveFederationsFirst } from '../../lib/federations/federationList';
import { Button } from '../Button';
import { FederationTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ScreenFooter } from '../Screen';
import { SearchField } from '../SearchField';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { FederationList } from './FederationList';

interface FederationFilterSheetProps {
  selectedIds: readonly string[];
  onChange: (federationIds: string[]) => void;
  /** Defaults to clearing `selectedIds`. */
  onClear?: () => void;
  onClose: () => void;
  /** The closing button's label, which gives the result count. */
  submitLabel: string;
  /** Further filters, above the federations. */
  children?: ReactNode;
}

/** Changes apply at once, so closing the sheet in any way keeps them. */
export function FederationFilterSheet({
  selectedIds,
  onChange,
  onClear = () => onChange([]),
  onClose,
  submitLabel,
  children,
}: FederationFilterSheetProps) {
  const { t } = useTranslation();
  const followedIds = useFollowedIds();
  const [query, setQuery] = useState('');
  const [firstIds] = useState([...selectedIds, ...followedIds]);
  return (
    <Sheet
      title={t('common.filter')}
      isFullHeight
      onClose={onClose}
      headerAction={<Button label={t('common.clear')} variant="text" onPress={onClear} />}
    >
      <FederationList
        federations={moveFederationsFirst(useFederations(), firstIds)}
        query={query}
        onClearQuery={() => setQuery('')}
        renderRow={({ id, branchName, name }) => (
          <ListRow
            title={branchName}
            subtitle={name}
            leading={<FederationTile federationId={id} />}
            selection={{ role: 'checkbox', isSelected: selectedIds.includes(id) }}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        )}
      >
        {children}
        <SectionLabel label={t('federations.singular')} />
        <SearchField label={t('federations.search')} value={query} onChangeText={setQuery} />
      </FederationList>
      <ScreenFooter>
        <Button label={submitLabel} onPress={onClose} />
      </ScreenFooter>
    </Sheet>
  );
}
