import { configure } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

// The default second is too short for a whole app on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// These libraries update themselves on their own timers, which no test can wrap in act().
const selfUpdating = /^(BottomSheet|Portal|VirtualizedList)/;
const logError = console.error;
console.error = (message, ...details) => {
  if (!(String(message).includes('not wrapped in act') && selfUpdating.test(details[0])))
    logError(message, ...details);
};

// The bottom sheet passes dependency lists that Reanimated has no use for, and finds no native view here.
const sheetWarnings = /^(\[Reanimated\] Dependencies|Couldn't find the scrollable node)/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!sheetWarnings.test(message)) logWarning(message, ...details);
};

// Under Jest's CommonJS, though not in Metro's bundles, a worklet captures all of react-native. Reanimated would load
// every part of it, were it a plain object.
Object.setPrototypeOf(require('react-native'), {});

// Tests send events to the listeners that these mocks recorded. A listener that was removed must not hear them,
// because it could start a timer that nothing stops, which keeps Jest's worker from exiting.
for (const { addEventListener } of [AppState, Linking]) {
  addEventListener.mockImplementation(() => {
    const call = addEventListener.mock.lastCall;
    return { remove: () => void (call[1] = () => {}) };
  });
}
