import bwipjs from 'bwip-js/node';
import { readdirSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { readFiles } from '../../codes/readFiles';
import { createJobQueue } from '../../services/readerJobs';

const PAGES = 'dist/www.bundle';
const ENGINES = {
  zxing: 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
  pdfium: 'node_modules/@hyzyla/pdfium/dist/pdfium.wasm',
};

// Runs in the page, where a phone's web view has the real thing.
function imitateBridge(names) {
  window.ReactNativeWebView = {
    injectedObjectJson: () =>
      JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names, props: {} } }),
    async postMessage(message) {
      const { type, data } = JSON.parse(message);
      if (type !== '$$native_action') return;
      const result = await window.callApp(data.actionId, data.args);
      const detail = { type: '$$native_action_result', data: { ...data, result } };
      window.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
    },
  };
}

// Opens the reader's page from the phone export, behind the phone's own job queue. `requests` lists
// whatever it asks for besides its own script and pictures in memory.
export async function openReaderPage(page) {
  const { run, takeJob, report } = createJobQueue(() => {});
  const engines = [];
  const requests = [];
  function loadEngine(name) {
    engines.push(name);
    return readFileSync(ENGINES[name], 'base64');
  }

  const actions = { loadEngine, takeJob, report };
  await page.exposeFunction('callApp', (name, args) => actions[name](...args));
  await page.addInitScript(imitateBridge, Object.keys(actions));
  await page.context().setOffline(true);
  page.on('request', (request) => {
    if (!/^blob:|^file:.*\.(html|js)$/.test(request.url())) requests.push(request.url());
  });

  const html = readdirSync(PAGES).find((file) => file.endsWith('.html'));
  await page.goto(pathToFileURL(`${PAGES}/${html}`).href);

  function readFile(buffer) {
    const files = { readBase64: async () => buffer.toString('base64') };
    const { signal } = new AbortController();
    return readFiles([{ uri: 'picked' }], { files, reader: { run }, signal, onProgress() {} });
  }
  return { run, readFile, engines, requests };
}

// A PDF with a different QR code on each page.
export async function printPdf(browser, pageCount) {
  const page = await browser.newPage();
  const sheet = () =>
    `<div style="width: 5cm; break-before: page">${bwipjs.toSVG({ bcid: 'qrcode', text: crypto.randomUUID() })}</div>`;
  await page.setContent(Array.from({ length: pageCount }, sheet).join(''));
  return page.pdf({ format: 'A4' }).finally(() => page.close());
}
