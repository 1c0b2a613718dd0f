import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { Note } from '../Note';

const BORDER_WIDTH = 1.5;

interface FormFieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above it and its error below it. */
export function FormField({ label, error, children }: FormFieldProps) {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          styles.control,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.surface },
        ]}
      >
        {children}
      </View>
      {error ? <Note icon="alert-circle" color="danger" text={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7, paddingBottom: 6 },
  control: { borderWidth: BORDER_WIDTH, borderRadius: RADII.banner + BORDER_WIDTH },
});
