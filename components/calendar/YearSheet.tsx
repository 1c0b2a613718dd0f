import { useTranslation } from 'react-i18next';
import type { YearOption } from '../../lib/calendar/eventSelection';
import { CardGroup } from '../Card';
import { ListRow } from '../ListRow';
import { ScreenScrollView } from '../Screen';
import { Sheet } from '../Sheet';

interface YearSheetProps {
  options: YearOption[];
  selectedYear: number;
  onSelect: (year: number) => void;
  onClose: () => void;
}

export function YearSheet({ options, selectedYear, onSelect, onClose }: YearSheetProps) {
  const { t } = useTranslation();

  function handleSelect(year: number): void {
    onClose();
    onSelect(year);
  }

  return (
    <Sheet title={t('calendar.year')} onClose={onClose}>
      <ScreenScrollView>
        <CardGroup>
          {options.map(({ year, eventCount }) => (
            <ListRow
              key={year}
              title={year}
              subtitle={t('calendar.eventCount', { count: eventCount })}
              selection={{ role: 'radio', isSelected: year === selectedYear }}
              onPress={() => handleSelect(year)}
            />
          ))}
        </CardGroup>
      </ScreenScrollView>
    </Sheet>
  );
}
