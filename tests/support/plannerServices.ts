import { createElement } from 'react';
import { createFakeDeviceCalendar } from '../../dev/fakes/fakeDeviceCalendar';
import { createFakeLocalNotifications } from '../../dev/fakes/fakeLocalNotifications';
import type { PickerProps, Pickers } from '../../services/planner/Pickers';

/** A host text input, so that this module needs no React Native import. `typeText(label, value)` sets it. */
function TextPicker({ label, value, onChange }: PickerProps) {
  return createElement('TextInput', { 'aria-label': label, value, onChangeText: onChange });
}

export function createTestPlannerServices() {
  const pickers: Pickers = { presentation: 'dialog', OptionPicker: TextPicker, DatePicker: TextPicker };
  return {
    localNotifications: createFakeLocalNotifications(),
    deviceCalendar: createFakeDeviceCalendar(),
    pickers,
  };
}
