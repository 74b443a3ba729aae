import { CameraView, useCameraPermissions } from 'expo-camera';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

// The camera cannot tell whether it has a torch. Every iPhone has one; many iPads do not.
async function hasTorch() {
  if (Platform.OS === 'ios') return Device.deviceType === Device.DeviceType.PHONE;
  return Device.hasPlatformFeatureAsync('android.hardware.camera.flash');
}

export const camera = { CameraView, useCameraPermissions, hasTorch };
