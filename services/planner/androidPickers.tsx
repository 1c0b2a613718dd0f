import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIELD_STYLE, FieldButton } from '../../components/pickers/FieldButton';
import { useColors } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { logFailure } from '../../lib/async';
import { formatFullDate, getLocalDate } from '../../lib/calendar/localDates';
import type { DatePickerProps, OptionPickerProps, Pickers } from './Pickers';

const MONDAY = 1;
const PLACEHOLDER_VALUE = '';

function AndroidOptionPicker({ label, placeholder, options, value, onChange }: OptionPickerProps) {
  const colors = useColors();
  const itemStyle = { backgroundColor: colors.surface };

  function handleValueChange(selectedValue: string): void {
    if (selectedValue) onChange(selectedValue);
  }

  return (
    <View style={[styles.field, itemStyle]}>
      <Picker<string>
        accessibilityLabel={label}
        mode="dialog"
        selectedValue={value ?? PLACEHOLDER_VALUE}
        onValueChange={handleValueChange}
        dropdownIconColor={colors.textMuted}
        numberOfLines={2}
      >
        {/* It stays enabled: a disabled item takes the touches that should open the dialog. */}
        <Picker.Item
          value={PLACEHOLDER_VALUE}
          label={placeholder ?? label}
          color={colors.textMuted}
          style={itemStyle}
        />
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} color={colors.text} style={itemStyle} />
        ))}
      </Picker>
    </View>
  );
}

function AndroidDatePicker({ label, placeholder, value, minimumDate, onChange }: DatePickerProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: value ? parseISO(value) : new Date(),
      minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('licence.form.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onChange(getLocalDate(date)),
      onError: (error) => logFailure('Opening the date picker', error),
    });
  }

  return (
    <FieldButton
      label={label}
      placeholder={placeholder}
      valueLabel={value && formatFullDate(value, formatters)}
      icon="calendar-outline"
      onPress={openDialog}
    />
  );
}

const styles = StyleSheet.create({
  field: { ...FIELD_STYLE, justifyContent: 'center', overflow: 'hidden' },
});

export const androidPickers: Pickers = {
  presentation: 'dialog',
  OptionPicker: AndroidOptionPicker,
  DatePicker: AndroidDatePicker,
};
