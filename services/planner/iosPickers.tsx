import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors, useThemeName } from '../../contexts/ThemeContext';
import { useToday } from '../../hooks/useToday';
import { getLocalDate } from '../../lib/calendar/localDates';
import type { DatePickerProps, OptionPickerProps, Pickers } from './Pickers';

const WHEEL_FONT_SIZE = 19;

function IosOptionPicker({ label, options, value, onChange }: OptionPickerProps) {
  const colors = useColors();
  return (
    <Picker<string>
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.text, fontSize: WHEEL_FONT_SIZE }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={colors.text} />
      ))}
    </Picker>
  );
}

function IosDatePicker({ label, value, minimumDate, onChange }: DatePickerProps) {
  const { i18n } = useTranslation();
  const today = useToday();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      value={parseISO(value ?? today)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      onValueChange={(_event, date) => onChange(getLocalDate(date))}
      locale={i18n.language === 'tr' ? 'tr-TR' : 'en-GB'}
      themeVariant={useThemeName()}
      accentColor={useColors().accentText}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});

export const iosPickers: Pickers = {
  presentation: 'inline',
  OptionPicker: IosOptionPicker,
  DatePicker: IosDatePicker,
};
