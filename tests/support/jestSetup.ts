jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The preset's window is 750 points wide, which would select the wide layouts.
require('react-native').Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// The fake server uses this module, and Jest's CommonJS modules have no import.meta.dirname.
jest.mock('../../server/src/mileage/jurisdictions/readBoundaries', () => ({
  readBoundaries: () => require('../../server/src/mileage/jurisdictions/jurisdictions.topo.json'),
}));
