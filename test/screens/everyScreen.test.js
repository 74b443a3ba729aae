import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { button, currentRoute, launch, pressBack, wait } from '../support/app';
import { scan } from '../support/camera';

const SCRAPBOOK = { categories: { Cards: ['Gym', 'Shop'] }, stories: { Trip: ['Gym', 'Shop'] } };
const STATUS_BAR = 47;
const HOME_BAR = 34;

// How far the views around an element hold it off one edge of the screen.
function clearance(element, edge) {
  if (!element) return 0;
  const style = StyleSheet.flatten(element.props.style) ?? {};
  const own = (style[`padding${edge}`] ?? 0) + (style[`margin${edge}`] ?? 0);
  return own + clearance(element.parent, edge);
}

const onScreen = (isWanted) =>
  screen.container.queryAll((node) => isWanted(node) && !isHiddenFromAccessibility(node));

describe.each([
  '/scan',
  '/quick-scan',
  '/generate',
  '/search',
  '/settings',
  '/notices',
  '/edit-categories',
  '/edit-stories',
  '/category/Cards',
  '/code/Gym',
  '/story/Trip',
  '/story/Trip/edit',
  '/story/Trip/add-scenes',
])('on %s', (route) => {
  beforeEach(async () => {
    await launch({ route, ...SCRAPBOOK });
  });

  test('every control has a role and a name', () => {
    const controls = onScreen(({ type, props }) => type === 'View' && props.onClick);

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ props }) => !props.role)).toEqual([]);
    for (const control of controls) expect(control).toHaveAccessibleName();
  });

  test('the way out is clear of the status bar', () => {
    expect(clearance(button(/^(Back|Close)$/), 'Top')).toBe(STATUS_BAR);
  });

  test("Android's back button leads Home", async () => {
    await pressBack();

    expect(currentRoute()).toBe('/');
  });
});

describe('the Save button', () => {
  const FOOTER_PADDING = 12;

  async function openKeyboard(height) {
    // An iOS modal is shorter than the window.
    const layout = { x: 0, y: 0, width: 390, height: Platform.OS === 'ios' ? 787 : 844 };
    const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    let avoider = button('Save');
    while (!avoider.props.onLayout) avoider = avoider.parent;

    await act(() => avoider.props.onLayout({ nativeEvent: { layout }, persist() {} }));
    await act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 844 - height } }));
    await wait();
  }

  beforeEach(async () => {
    await launch({ route: '/scan' });
    await scan({ format: 'qr', payload: 'ticket' });
  });

  test('is clear of the home bar', () => {
    expect(clearance(button('Save'), 'Bottom')).toBe(HOME_BAR + FOOTER_PADDING);
  });

  test('sits just above the keyboard', async () => {
    await openKeyboard(336);

    expect(clearance(button('Save'), 'Bottom')).toBe(336 + FOOTER_PADDING);
  });
});
