import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

// Screens wait for a real server, on a machine that may be busy with other test workers.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls onDismiss, which iOS does once the modal is gone.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: require('./FakeModal.js').default,
}));

// @react-navigation/stack probes the deprecated InteractionManager on import, in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));

beforeEach(() => {
  // The server answers when it is ready, not inside act(), so React schedules those updates itself.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Screen transitions then end at once, and no animation outlives its test.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});
