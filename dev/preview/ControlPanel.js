import bwipjs from 'bwip-js/generic';
import { contentOf } from '../../codes/content';
import { formatLabel, FORMATS } from '../../codes/formats';
import { railTicket } from '../samples/railTicket';
import { SAMPLE_CODES } from '../samples/sampleCodes';
import { SAMPLE_SCRAPBOOK } from '../samples/sampleScrapbook';
import { usePreview } from './previewState';
import { spareFile } from './spareFile';

const CAMERAS = {
  working: 'Works',
  torchless: 'Has no torch',
  noStills: 'Takes no stills',
  denied: 'Is denied',
  broken: 'Fails',
};
const PLATFORMS = { android: 'Android', ios: 'iPhone' };

async function holdUp(file) {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode();
  usePreview.setState({ imageInView: image, isPanelOpen: false });
}

// Printed without the app's own drawing code, on off-white paper.
function printSample(code) {
  const { format } = code;
  const bcid = FORMATS[format].encoder ?? format;
  const paper = { padding: 12, backgroundcolor: 'F3EEE2' };
  const svg = bwipjs.toSVG({
    bcid,
    text: contentOf(code).bytes,
    binarytext: true,
    includecheck: format === 'code93',
    ...paper,
  });
  const [, width, height] = svg.match(/viewBox="0 0 (\d+) (\d+)"/);
  const sized = svg.replace('<svg', `<svg width="${width}" height="${height}"`);
  return new Blob([sized], { type: 'image/svg+xml' });
}

async function replaceScrapbook(documents) {
  const hasData = localStorage.length > 0;
  if (hasData && !window.confirm('Replace what the preview has saved?')) return;
  await spareFile.write('');
  localStorage.clear();
  for (const [key, value] of Object.entries(documents)) {
    localStorage.setItem(key, JSON.stringify(value));
  }
  window.location.assign('/');
}

export function ControlPanel() {
  const { isPanelOpen, isBright, isAwake, vibrations } = usePreview();

  return (
    <aside aria-label="Preview controls" className={isPanelOpen ? 'panel open' : 'panel'}>
      <h1>Stubbook preview</h1>
      <p>The real app, with stand-ins for the phone. Escape closes a sheet or dialog.</p>

      <h2>Hold up to the camera</h2>
      <div className="choices">
        {SAMPLE_CODES.map((code) => (
          <button key={code.format} onClick={() => holdUp(printSample(code))}>
            {formatLabel(code)}
          </button>
        ))}
        <button onClick={() => holdUp(printSample(railTicket()))}>Rail ticket</button>
      </div>
      <label>
        Your own image
        <input
          type="file"
          accept="image/*"
          value=""
          onChange={({ target }) => holdUp(target.files[0])}
        />
      </label>

      <h2>The phone</h2>
      <Setting label="Camera" name="camera" options={CAMERAS} />
      <Setting label="Reads like" name="platform" options={PLATFORMS} />
      <p>
        Brightness {isBright ? 'raised' : 'normal'}, sleep {isAwake ? 'held off' : 'allowed'},
        vibrations: {vibrations}
      </p>

      <h2>Data</h2>
      <div className="choices">
        <button onClick={() => replaceScrapbook(SAMPLE_SCRAPBOOK)}>Load sample scrapbook</button>
        <button onClick={() => replaceScrapbook({})}>Erase</button>
      </div>

      <button className="opener" onClick={() => usePreview.setState({ isPanelOpen: false })}>
        Back to the app
      </button>
    </aside>
  );
}

function Setting({ label, name, options }) {
  const value = usePreview((state) => state[name]);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => usePreview.setState({ [name]: target.value })}
      >
        {Object.entries(options).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
