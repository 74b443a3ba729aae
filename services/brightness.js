import * as Brightness from 'expo-brightness';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

// Without turns, a restore could overtake its raise and leave the screen at full brightness.
const inTurn = pLimit(1);
let levelBefore = null;

async function raise() {
  levelBefore ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore() {
  if (levelBefore === null) return;
  // Setting the old level would leave an override on Android. iOS has no other way back.
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(levelBefore);
  levelBefore = null;
}

export const brightness = { raise: () => inTurn(raise), restore: () => inTurn(restore) };
