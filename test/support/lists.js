import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { wait } from './app';

const HANDLE = /^Reorder /;
const ROW_HEIGHT = 64;

export const editListOrder = () =>
  screen
    .queryAllByRole('button', { name: HANDLE })
    .map((handle) => handle.props.accessibilityLabel.replace(HANDLE, ''));

// What the reorderable list reports when a row is dropped. Browser tests do the dragging itself.
export async function dropRow(from, to) {
  const [handle] = screen.getAllByRole('button', { name: HANDLE });
  await fireEvent(handle, 'reorder', { from, to });
  await wait();
}

export async function askScreenReaderTo(actionName, name) {
  const handle = screen.getByRole('button', { name: `Reorder ${name}` });
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}

const layout = (y, height) => ({ nativeEvent: { layout: { x: 0, y, width: 390, height } } });

// Jest lays nothing out, so this tells the list on screen where its cells are.
export async function layOutList({ visibleCells }) {
  const [list] = screen.container.queryAll(
    (node) => node.props.onViewableItemsChanged && !isHiddenFromAccessibility(node),
  );
  const cells = list.queryAll((node) => node.props.onLayout);
  await act(() => {
    list.props.onLayout(layout(0, visibleCells * ROW_HEIGHT));
    list.props.onContentSizeChange(390, cells.length * ROW_HEIGHT);
    cells.forEach((cell, index) => cell.props.onLayout(layout(index * ROW_HEIGHT, ROW_HEIGHT)));
  });
}
