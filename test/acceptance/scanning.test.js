import { screen } from '@testing-library/react-native';
import { button, launch, tap, type, wait } from '../support/app';
import { cameraView, scan, startCamera } from '../support/camera';
import { readShownCode } from '../support/shownCode';

test('Empty first launch', async () => {
  await launch({ documents: {} });

  expect(screen.getByText('No codes yet — scan one to start.')).toBeOnTheScreen();
  expect(button('Scan')).toBeOnTheScreen();
  expect(button('Create your first category')).toBeOnTheScreen();
  expect(button('Plan your first story')).toBeOnTheScreen();
});

test('Scan and save', async () => {
  await launch({ documents: {} });

  await tap('Scan');
  await scan({ format: 'qr', payload: 'MEMBER 204817' });
  await type('Title', 'Gym card');
  await type('New category', 'Cards');
  await tap('Save');

  expect(screen.getByRole('img', { name: 'Gym card, QR code' })).toBeOnTheScreen();
  expect(await readShownCode()).toBe('MEMBER 204817');
  await tap('Close');
  expect(button('Cards, 1 code')).toBeOnTheScreen();
});

test('Torch', async () => {
  await launch({ route: '/scan' });
  await startCamera();

  await tap('Torch', 'switch');
  expect(cameraView().enableTorch).toBe(true);

  await tap('Torch', 'switch');
  expect(cameraView().enableTorch).toBe(false);
});

test('Quick Scan, unsaved', async () => {
  const phone = await launch({ categories: { Cards: ['Gym'] } });

  await tap('Quick Scan');
  await scan({ format: 'ean13', payload: '2001234567893' });
  phone.copied = null;
  await tap('Copy');
  await tap('Done');

  expect(phone.copied.text).toBe('2001234567893');
  expect(button('Cards, 1 code')).toBeOnTheScreen();
  expect(phone.storage.stored('codes')).toHaveLength(1);
});

test('Code 93', async () => {
  const phone = await launch();

  await tap('Add');
  await tap('Scan & Save');
  await scan({ format: 'code93', payload: 'AB-93' });
  await tap('Copy');

  expect(screen.getByText('This format can be read but not saved')).toBeOnTheScreen();
  expect(phone.copied.text).toBe('AB-93');
});

test('Generate Code 128', async () => {
  await launch();
  await tap('Add');
  await tap('Type & Generate');
  await tap('Code 128', 'radio');

  await type('Text', 'é');
  expect(
    screen.getByText('Code 128 supports plain letters, digits and symbols.'),
  ).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();

  await type('Text', 'AB-123');
  await wait(300);
  expect(await readShownCode()).toBe('AB-123');

  await tap('Save');
  await tap('Save');
  expect(screen.getByRole('img', { name: 'AB-123, Code 128 code' })).toBeOnTheScreen();
});

describe('with every radio off', () => {
  const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originals = Object.getOwnPropertyDescriptors(globalThis);
  const network = jest.fn(() => {
    throw new Error('Network request failed');
  });

  beforeEach(() => {
    for (const name of NETWORK_APIS) {
      Object.defineProperty(globalThis, name, { value: network, configurable: true });
    }
  });

  afterEach(() => {
    for (const name of NETWORK_APIS) {
      Object.defineProperty(globalThis, name, originals[name] ?? { value: undefined });
    }
  });

  test('Airplane mode', async () => {
    await launch({ documents: {} });

    await tap('Scan');
    await scan({ format: 'aztec', payload: 'TICKET-0042' });
    await tap('Save');
    await tap('Close');
    await tap('Add');
    await tap('Type & Generate');
    await type('Text', 'https://example.org');
    await tap('Save');
    await tap('Save');
    await tap('Close');

    expect(button('My codes, 2 codes')).toBeOnTheScreen();
    expect(network).not.toHaveBeenCalled();
  });
});

test('Permission denied', async () => {
  const phone = await launch({ camera: { status: 'denied' } });

  await tap('Scan');
  await tap('Open Settings');

  expect(screen.getByText(/Stubbook needs the camera to read codes/)).toBeOnTheScreen();
  expect(phone.openSettings).toHaveBeenCalledTimes(1);
});
