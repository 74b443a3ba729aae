import { create } from 'zustand';

// The state of the pretend phone. The control panel sets it and the stand-ins obey it.
export const usePreview = create(() => ({
  isPanelOpen: false,
  camera: 'working',
  platform: 'android',
  imageInView: null,
  alert: null,
  isBright: false,
  isAwake: false,
  vibrations: 0,
}));
