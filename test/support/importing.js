import { screen } from '@testing-library/react-native';
import { pageOf } from '../fakes/fakeFiles';
import { currentPhone, tap, wait } from './app';

export const qr = (payload) => ({ format: 'qr', payload });

export const picture = (name, ...codes) => ({ name, size: 50_000, pages: [pageOf(codes)] });

// Taps the way in, picks these files, and waits until they have been read.
export async function bringIn(picked, way = 'From Files') {
  currentPhone().files.next = picked;
  await tap(way);
  while (screen.queryByRole('progressbar', { name: /^Reading/ })) await wait(200);
  await wait(300);
}
