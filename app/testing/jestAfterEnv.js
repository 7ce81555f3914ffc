import { configure } from '@testing-library/react-native';

// The default second is too short for a whole app on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// These libraries update themselves on their own timers, which no test can wrap in act().
const selfUpdating = /^(BottomSheet|Portal|VirtualizedList|Icon)/;
const logError = console.error;
console.error = (message, ...details) => {
  if (!(String(message).includes('not wrapped in act') && selfUpdating.test(details[0])))
    logError(message, ...details);
};
