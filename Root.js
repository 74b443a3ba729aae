import { ExpoRoot } from 'expo-router';
import { DeviceContext } from './contexts/DeviceContext';

const routes = require.context('./app');

export function Root({ device }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
