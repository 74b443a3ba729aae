// IATA Resolution 792 gives each field a fixed width. A leg ends with the size, in hexadecimal, of
// the optional data that follows it.
const OPENING = /^M([1-4])(.{20})./;
const LEG =
  /^.{7}([A-Z]{3})([A-Z]{3})([A-Z\d ]{3})([\d ]{4}[A-Z\d ])([\d ]{3}).(.{4}).{6}([\dA-Fa-f]{2})/;
const HONORIFIC = / (MR|MRS|MS|MISS|MSTR|DR|CHD|INF)$/;

const withoutPadding = (field) => field.trim().replace(/^0+/, '');

const capitalise = (name) =>
  name.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

function readLegs(text, count) {
  if (count === 0) return [];
  const match = text.match(LEG);
  if (!match) return null;

  const [whole, from, to, carrier, number, day, seat, extraSize] = match;
  const flight = `${carrier.trim()} ${withoutPadding(number)}`;
  const later = readLegs(text.slice(whole.length + parseInt(extraSize, 16)), count - 1);
  if (!later || Number(day) > 366) return null;
  return [{ from, to, flight, dayOfYear: Number(day), seat: withoutPadding(seat) }, ...later];
}

// `{ name, shortName, legs }`, or null for any other text. The booking reference is left out.
export function readBoardingPass(text) {
  const opening = text.match(OPENING);
  const legs = opening && readLegs(text.slice(opening[0].length), Number(opening[1]));
  if (!legs) return null;

  const [family, given] = capitalise(opening[2].trim().replace(HONORIFIC, '')).split(/\s*\/\s*/);
  return { name: given ? `${given} ${family}` : family, shortName: given || family, legs };
}

// A pass has no year, so this is the nearest date that is that day of its year. Null for day 0.
export function nearestDate(dayOfYear, today) {
  const years = [-2, -1, 0, 1, 2].map((step) => today.getFullYear() + step);
  const dates = years
    .map((year) => new Date(year, 0, dayOfYear))
    .filter((date, index) => date.getFullYear() === years[index]);
  return dates.sort((a, b) => Math.abs(a - today) - Math.abs(b - today))[0] ?? null;
}
