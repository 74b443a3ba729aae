import { act, screen } from '@testing-library/react-native';
import { refuse } from '../fakes/fakeStorage';
import {
  button,
  currentRoute,
  launch,
  restart,
  setAppState,
  tap,
  text,
  touch,
  type,
  wait,
} from '../support/app';
import { cameraView, openScanner, scan, startCamera } from '../support/camera';

const CODE_93 = { format: 'code93', payload: 'AB-93' };

describe('the torch', () => {
  test('is hidden on a phone without one', async () => {
    await openScanner({ camera: { hasTorch: false } });

    expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
  });

  test('is remembered across a restart', async () => {
    await openScanner();
    await tap('Torch', 'switch');

    await restart();
    await tap('Scan');

    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  test('is lit only once the camera is ready', async () => {
    await launch({ route: '/scan', appState: { torchLastOn: true } });
    await wait(100);
    expect(cameraView().enableTorch).toBe(false);

    await startCamera();
    expect(cameraView().enableTorch).toBe(true);
  });

  test('is off behind a sheet', async () => {
    await launch({ route: '/scan', appState: { torchLastOn: true } });

    await scan(CODE_93);

    expect(cameraView().enableTorch).toBe(false);
  });

  test('works when its state cannot be stored', async () => {
    const phone = await openScanner();
    phone.storage.beforeWrite = refuse;

    await tap('Torch', 'switch');

    expect(cameraView().enableTorch).toBe(true);
  });
});

describe('the camera', () => {
  test('starts once the owner allows it', async () => {
    await launch({ route: '/scan', camera: { status: 'undetermined', answer: 'granted' } });
    await wait(100);

    expect(cameraView().isRunning).toBe(true);
  });

  test('is explained when the owner refuses it', async () => {
    await launch({ route: '/scan', camera: { status: 'undetermined', answer: 'denied' } });

    expect(text('Camera access is off')).toBeOnTheScreen();
  });

  test('starts on return from allowing it in Settings', async () => {
    const phone = await launch({ route: '/scan', camera: { status: 'denied' } });

    await setAppState('background');
    phone.camera.status = 'granted';
    await setAppState('active');
    await wait(100);

    expect(cameraView().isRunning).toBe(true);
  });

  test('is not needed for Type & Generate', async () => {
    await launch({ route: '/scan', camera: { status: 'denied' } });

    await tap('Type & Generate');

    expect(currentRoute()).toBe('/generate');
  });

  test('can be retried after failing to start', async () => {
    await launch({ route: '/scan' });
    await wait(100);

    await act(() => cameraView().onMountError({ message: 'In use' }));
    expect(text("The camera didn't start")).toBeOnTheScreen();

    await tap('Retry');
    expect(cameraView().isRunning).toBe(true);
  });

  test('is not asked for again once it is allowed', async () => {
    const phone = await openScanner();

    expect(phone.camera.requests).toBe(0);
  });

  test('counts as failed when it has not started in 5 s', async () => {
    await launch({ route: '/scan' });

    await wait(5000);

    expect(text("The camera didn't start")).toBeOnTheScreen();
  });

  test('is gone for a moment before another takes its place', async () => {
    await openScanner();
    await scan(CODE_93);

    await touch(button('Scan Again'));
    expect(cameraView()).toBeUndefined();

    await wait(100);
    expect(cameraView().isRunning).toBe(true);
  });

  test('hands the chosen category on to Type & Generate when it is denied', async () => {
    const categories = { Cards: ['Gym'], Empty: [] };
    const phone = await launch({
      route: '/category/Empty',
      categories,
      camera: { status: 'denied' },
    });

    await tap('Scan');
    await tap('Type & Generate');
    await type('Text', 'hello');
    await tap('Save');
    await tap('Save');

    expect(phone.storage.stored('codes').at(-1).categoryId).toBe('Empty');
  });

  test('is released in the background', async () => {
    await openScanner();

    await setAppState('background');

    expect(cameraView()).toBeUndefined();
  });

  test('is released on Close', async () => {
    await openScanner();

    await tap('Close');

    expect(cameraView()).toBeUndefined();
  });
});
