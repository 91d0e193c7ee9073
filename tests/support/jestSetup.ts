jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The preset's window is 750 points wide, which would select the wide layouts.
require('react-native').Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
