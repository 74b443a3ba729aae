// Each weight is imported by its own path, since the package's index would bundle all eighteen.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

export const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export const MAX_FONT_SCALE = 2;

const MONOSPACE = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

export const TYPE = {
  homeTitle: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  codeTitle: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  note: { fontFamily: 'Inter_400Regular', fontSize: 17, lineHeight: 24 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  input: { fontFamily: 'Inter_500Medium', fontSize: 16 },
  body: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 21 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
  payloadLarge: { fontFamily: MONOSPACE, fontSize: 30, lineHeight: 38 },
  payloadMedium: { fontFamily: MONOSPACE, fontSize: 20, lineHeight: 27 },
  payload: { fontFamily: MONOSPACE, fontSize: 15, lineHeight: 21 },
  payloadSmall: { fontFamily: MONOSPACE, fontSize: 13, lineHeight: 18 },
};
