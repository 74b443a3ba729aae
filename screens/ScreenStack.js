import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONTS } from '../constants/typography';
import { useColors } from '../contexts/PaletteContext';
import { useScrapbookStore } from '../contexts/ScrapbookContext';
import { ErrorScreen } from './ErrorScreen';

// These close with a ✕. They have no back swipe, which would compete with the pager's.
const RISING_ROUTES = [
  'scan',
  'quick-scan',
  'review',
  'code/[id]',
  'story/[id]/index',
  'story/[id]/add-scenes',
];
const RISES = { animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false };

// No screen mounts until the scrapbook has loaded, so none has to handle its absence.
export function ScreenStack() {
  const colors = useColors();
  const status = useScrapbookStore((state) => state.status);
  const load = useScrapbookStore((state) => state.load);
  const [hasFonts, fontError] = useFonts(FONTS);
  // A code in the system's font is better than no code.
  const isLoading = status === 'loading' || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status !== 'ready') return <ErrorScreen cause={status} retry={load} />;

  return (
    <ThemeProvider value={colors.isDark ? DarkTheme : DefaultTheme}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="save" options={{ presentation: 'modal' }} />
        {RISING_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={RISES} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
