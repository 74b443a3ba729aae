// The router's testing library mocks Reanimated, but the reorderable list needs the real one.
require('expo-router/testing-library');

jest.dontMock('react-native-reanimated');
jest.doMock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// The preset's View lacks the native commands behind Android's ripple.
jest.requireMock('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate() {},
  setPressed() {},
};

// The app logs each failure that it handles, and many tests cause one on purpose.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});
