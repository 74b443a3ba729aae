import { screen, within } from '@testing-library/react-native';
import { readSvg } from './readBack';

function shownImage() {
  const pager = screen.queryByTestId('pager');
  const place = pager ? within(pager.children[pager.props.position]) : screen;
  return place.getByRole('img');
}

export function shownSize() {
  const [{ props }] = shownImage().children;
  return { width: props.width, height: props.height };
}

// Decodes the paths that are on screen: on the pager's own page, if there is a pager.
export async function readShownCode() {
  const paths = shownImage()
    .queryAll((node) => node.props.d)
    .map(({ props: { d, stroke, strokeWidth } }) =>
      stroke
        ? `<path d="${d}" stroke="black" stroke-width="${strokeWidth}"/>`
        : `<path d="${d}" fill-rule="evenodd"/>`,
    );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 380 380">
    <rect width="380" height="380" fill="white"/>${paths.join('')}</svg>`;
  return (await readSvg({ svg, width: 380 })).text;
}
