import { useAppModel } from '../../contexts/AppModelContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { formatFullDate } from '../../lib/calendar/localDates';
import type { OptionPickerProps, PickerProps } from '../../services/planner/Pickers';
import { FormField } from './FormField';
import { SheetPicker } from './SheetPicker';

export function OptionField({ error, options, ...pickerProps }: OptionPickerProps & { error?: string }) {
  const { presentation, OptionPicker } = useAppModel().services.pickers;
  return (
    <FormField label={pickerProps.label} error={error}>
      {presentation === 'dialog' ? (
        <OptionPicker {...pickerProps} options={options} />
      ) : (
        <SheetPicker
          {...pickerProps}
          icon="chevron-down"
          valueLabel={options.find(({ value }) => value === pickerProps.value)?.label}
          defaultValue={options[0]?.value}
          renderPicker={(props) => <OptionPicker {...props} options={options} />}
        />
      )}
    </FormField>
  );
}

export function DateField({ error, ...pickerProps }: PickerProps & { error?: string }) {
  const { presentation, DatePicker } = useAppModel().services.pickers;
  const formatters = useFormatters();
  const today = useToday();
  return (
    <FormField label={pickerProps.label} error={error}>
      {presentation === 'dialog' ? (
        <DatePicker {...pickerProps} />
      ) : (
        <SheetPicker
          {...pickerProps}
          icon="calendar-outline"
          valueLabel={pickerProps.value && formatFullDate(pickerProps.value, formatters)}
          defaultValue={today}
          renderPicker={(props) => <DatePicker {...props} />}
        />
      )}
    </FormField>
  );
}
