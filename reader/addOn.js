import { createModuleCanvas, pixelsOf } from './canvas';
import { decode } from './decode';

const MODULES = { EAN13: 95, UPCA: 95, EAN8: 67, UPCE: 51 };
const STRIP = { before: 12, after: 75, height: 24 };
const GAP_CUT = { at: 4, width: 3 };

const midpoint = (a, b) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

// An add-on may stand up to 12 modules from its EAN or UPC, but ZXing looks only 10 away. So this
// reads the code again, from a level copy with a strip cut out of that gap.
export async function withDistantAddOn(symbol, image) {
  const modules = MODULES[symbol.format];
  if (!modules || symbol.extra.includes('EanAddOn')) return symbol;

  const [topLeft, topRight, bottomRight, bottomLeft] = symbol.corners;
  const [start, end] = [midpoint(topLeft, bottomLeft), midpoint(topRight, bottomRight)];
  const scale = modules / Math.hypot(end.x - start.x, end.y - start.y);
  const width = STRIP.before + modules + STRIP.after;
  const context = createModuleCanvas(width, STRIP.height);

  function copy({ from, to, shift }) {
    context.save();
    context.clip(new Path2D(`M${from} 0H${to}V${STRIP.height}H${from}Z`));
    context.translate(STRIP.before - shift, STRIP.height / 2);
    context.scale(scale, scale);
    context.rotate(-Math.atan2(end.y - start.y, end.x - start.x));
    context.drawImage(image, -start.x, -start.y);
    context.restore();
  }

  const cut = STRIP.before + modules + GAP_CUT.at;
  copy({ from: 0, to: cut, shift: 0 });
  copy({ from: cut, to: width, shift: GAP_CUT.width });

  const again = await decode(pixelsOf(context));
  const whole = again.find(
    ({ text, extra }) => text.startsWith(symbol.text) && extra.includes('EanAddOn'),
  );
  return whole ? { ...whole, corners: symbol.corners } : symbol;
}
