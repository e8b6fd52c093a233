jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated needs a ScrollView's native tag, which React Native's mock leaves undefined.
require('react-native').ScrollView.prototype.getScrollableNode = () => 1;
