import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { OptionPickerProps } from '../../services/planner/Pickers';

const WHEEL_HEIGHT = 216;

/** Stands in for the iOS wheel. */
export function BrowserOptionPicker({ label, options, value, onChange }: OptionPickerProps) {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = options.findIndex((option) => option.value === value);
  useEffect(() => scrollRef.current?.scrollTo({ y: selectedIndex * MIN_TOUCH_SIZE }), [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      style={styles.wheel}
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={[styles.option, index === selectedIndex && { backgroundColor: colors.surface }]}
        >
          <AppText
            variant="reading"
            weight="semiBold"
            color={index === selectedIndex ? 'text' : 'textMuted'}
            numberOfLines={1}
            isCentered
          >
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wheel: { height: WHEEL_HEIGHT },
  content: { paddingVertical: (WHEEL_HEIGHT - MIN_TOUCH_SIZE) / 2 },
  option: { height: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADII.banner },
});
