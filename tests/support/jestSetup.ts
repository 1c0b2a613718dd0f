import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. FlashList 2.0.2's own jestSetup.js does the same, but also replaces FlashList
// with an export that the package no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Tests cause failures on purpose, and each one would print a stack trace.
jest.spyOn(console, 'warn').mockImplementation(() => undefined);

configure({ asyncUtilTimeout: 3000 });

/** Monday 1 March 2027, 09:41 in Türkiye. */
beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-03-01T06:41:00Z') }));
