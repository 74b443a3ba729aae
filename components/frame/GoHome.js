import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

// A link can open any route, also one whose record or draft does not exist.
export function GoHome() {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
  return null;
}
