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

afterEach(() => {
  jest.restoreAllMocks();
});
