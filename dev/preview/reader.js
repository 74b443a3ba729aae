import pdfium from '@hyzyla/pdfium/pdfium.wasm';
import pLimit from 'p-limit';
import { prepareZXingModule } from 'zxing-wasm/reader';
import zxing from 'zxing-wasm/reader/zxing_reader.wasm';
import { createReader } from '../../reader/createReader';

const ENGINE_ADDRESSES = { zxing, pdfium };

// For the camera stand-in, which may decode before the reader has started.
prepareZXingModule({ overrides: { locateFile: () => zxing } });

const loadEngine = async (name) => (await fetch(ENGINE_ADDRESSES[name])).arrayBuffer();
const asJson = (value) => JSON.parse(JSON.stringify(value ?? null));
const inTurn = pLimit(1);
let doJob = null;

// On a phone, jobs run one at a time, and everything crosses to the web view as JSON.
export const reader = {
  hold() {
    doJob ??= createReader(loadEngine);
    return () => {};
  },
  run: (job) => inTurn(doJob, asJson(job)).then(asJson),
};
