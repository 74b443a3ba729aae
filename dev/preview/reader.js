import pdfium from '@hyzyla/pdfium/pdfium.wasm';
import pLimit from 'p-limit';
import zxing from 'zxing-wasm/reader/zxing_reader.wasm';
import { createReader } from '../../reader/createReader';

const ENGINE_ADDRESSES = { zxing, pdfium };

const loadEngine = async (name) => (await fetch(ENGINE_ADDRESSES[name])).arrayBuffer();
const zxingBytes = loadEngine('zxing');
const doJob = createReader((name) => (name === 'zxing' ? zxingBytes : loadEngine(name)));
const inTurn = pLimit(1);

// On a phone, jobs run one at a time, and everything crosses to the web view as JSON.
const asJson = (value) => JSON.parse(JSON.stringify(value ?? null));

export const reader = {
  hold: () => () => {},
  run: (job) => inTurn(doJob, asJson(job)).then(asJson),
};

// Once the reader has handed ZXing its engine, the camera stand-in can use it too.
export const zxingReady = zxingBytes.then(() => {});
