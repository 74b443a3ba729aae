import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { launch, text } from '../support/app';
import { shownSize } from '../support/shownCode';

const SMALL_PHONE = { width: 320, height: 568, scale: 2, fontScale: 2 };
// What its status bar, the header and the enlarged progress leave.
const PAGE = { width: 320, height: 378 };
const TITLE_LINE = 50;
const NOTE_LINE = 48;
const NOTE = 'word '.repeat(40).trim();

describe('a scene on a small phone with text at 200%', () => {
  beforeEach(async () => {
    const stories = { Trip: [['Hotel', NOTE]] };
    await launch({ route: '/story/Trip', categories: { Travel: ['Hotel'] }, stories });
    await act(() => Dimensions.set({ window: SMALL_PHONE, screen: SMALL_PHONE }));
    await fireEvent(screen.getByTestId('pager'), 'layout', { nativeEvent: { layout: PAGE } });
  });

  test('keeps its code an inch across', () => {
    expect(shownSize().width).toBeGreaterThanOrEqual(160);
  });

  test('leaves three lines of the note in view', () => {
    expect(PAGE.height - TITLE_LINE - shownSize().height).toBeGreaterThan(3 * NOTE_LINE);
  });

  test('does not cut the note short', () => {
    expect(text(NOTE).props.numberOfLines).toBeUndefined();
  });
});
