jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated listens to a ScrollView's node, which React Native's mock leaves undefined.
require('react-native').ScrollView.prototype.getScrollableNode = () =>
  new EventTarget();
