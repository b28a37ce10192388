const { configure } = require('@testing-library/react-native');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// The default of one second expires during a render on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
