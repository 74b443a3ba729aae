import { screen, within } from '@testing-library/react-native';
import { toByteString } from '../../codes/content';
import { readSvg } from './readBack';

function shownImage() {
  const pager = screen.queryByTestId('pager');
  const page = pager ? within(pager.children[pager.props.position]) : screen;
  return page.getByRole('img');
}

export function shownSize() {
  const [{ props }] = shownImage().children;
  return { width: props.width, height: props.height };
}

// Decodes the path that is on screen: on the pager's own page, if there is a pager.
function readShown() {
  const [{ props }] = shownImage().queryAll((node) => node.props.d);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 380 190">
    <rect width="380" height="190" fill="white"/>
    <path d="${props.d}" stroke="black" stroke-width="${props.strokeWidth}"/></svg>`;
  return readSvg({ svg, width: 380 });
}

export const readShownCode = async () => (await readShown()).text;

export const readShownBytes = async () => toByteString((await readShown()).bytes);
