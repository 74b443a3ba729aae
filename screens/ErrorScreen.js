import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { useColors } from '../contexts/PaletteContext';
import { TEXT } from '../locales/en';

// Needs no provider, since it also shows when the root layout itself has failed.
export function ErrorScreen({ cause = 'crash', retry }) {
  const colors = useColors();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <EmptyState icon="alert-circle-outline" {...TEXT.failures[cause]}>
        <Button title={TEXT.actions.retry} onPress={() => retry()} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingVertical: 48 },
});
