// Checks what `expo export` made of the phone app.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const notices = require('../assets/notices.json');
const bundledPackages = require('./bundledPackages');

const MAX_BYTECODE_BYTES = 7_000_000;
// Four weights of Inter, and Ionicons.
const FONT_COUNT = 5;
const NOT_FOR_THE_PHONE = /^\/(dev|test)\/|(zxing-wasm|pdfium).*js$|react-native-web\//;

const readJson = (file) => JSON.parse(fs.readFileSync(`dist/${file}`, 'utf8'));

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { size } = fs.statSync(`dist/${bundle}`);
  const fonts = assets.filter(({ ext }) => ext === 'ttf');
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${fonts.length} fonts`);

  assert.ok(size <= MAX_BYTECODE_BYTES, `The ${platform} bundle is too large`);
  assert.equal(fonts.length, FONT_COUNT);
  assert.ok(sources.includes('/Root.js'), 'The source map spells its paths in a new way');
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_THE_PHONE.test(source)),
    [],
  );
}

const credited = notices.flatMap(({ names }) => names);
const uncredited = bundledPackages().filter(({ name }) => !credited.includes(name));
assert.deepEqual(
  uncredited.map(({ name }) => name),
  [],
  'Run `npm run notices` for these',
);
