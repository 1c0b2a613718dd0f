import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickerProps } from '../../services/planner/Pickers';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { ScreenFooter, ScreenScrollView } from '../Screen';
import { Sheet } from '../Sheet';
import { FieldButton } from './FieldButton';

interface SheetPickerProps extends PickerProps {
  icon: IconName;
  valueLabel: string | undefined;
  /** Preselected while `value` is undefined. */
  defaultValue: string | undefined;
  renderPicker: (props: PickerProps) => ReactNode;
}

/** A field that opens an inline picker in a sheet. The value changes only when the user confirms. */
export function SheetPicker({
  value,
  defaultValue,
  onChange,
  renderPicker,
  ...buttonProps
}: SheetPickerProps) {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState<string>();
  const { label } = buttonProps;
  const closeSheet = () => setDraftValue(undefined);

  function confirmValue(confirmedValue: string): void {
    closeSheet();
    onChange(confirmedValue);
  }

  return (
    <>
      <FieldButton {...buttonProps} onPress={() => setDraftValue(value ?? defaultValue)} />
      {draftValue !== undefined && (
        <Sheet title={label} onClose={closeSheet}>
          <ScreenScrollView alwaysBounceVertical={false}>
            {renderPicker({ label, value: draftValue, onChange: setDraftValue })}
          </ScreenScrollView>
          <ScreenFooter>
            <Button label={t('licence.form.done')} onPress={() => confirmValue(draftValue)} />
          </ScreenFooter>
        </Sheet>
      )}
    </>
  );
}
