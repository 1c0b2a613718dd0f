import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useAppModel } from '../contexts/AppModelContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { stiffness: 500, damping: 24, mass: 0.7 };
const PRESSED_OPACITY_LOSS = 0.2;
const DISABLED_OPACITY = 0.45;

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  pressedScale?: number;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Reanimated skips the spring when the phone asks for reduced motion. */
export function SpringPressable({
  onPress,
  pressedScale = 0.95,
  hasHaptic,
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: SpringPressableProps) {
  const { device } = useAppModel().services;
  const isDimmed = disabled && !pressableProps['aria-busy'];
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? DISABLED_OPACITY : Math.min(1, 1 - pressProgress.get() * PRESSED_OPACITY_LOSS),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  function handlePress(): void {
    if (hasHaptic) device.playSelectionHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, animatedStyle]}
    />
  );
}
