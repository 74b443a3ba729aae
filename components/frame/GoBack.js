import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

// Closes a screen that has nothing left to show.
export function GoBack() {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.back(), [router]));
  return null;
}
