// Gathers the licences of what `npm run export:phone` bundled into assets/notices.json.
const fs = require('node:fs');
const bundledPackages = require('./bundledPackages');

const NOTICE_FILE = /^(licen[cs]e|notice|third_party_notices)/i;

const read = (file) => fs.readFileSync(file, 'utf8');

// Licence files are wrapped for a terminal, which a phone's screen would wrap again.
function paragraphsOf(text) {
  return text
    .replace(/^(```.*|\/\/|#+)/gm, '')
    .replace(/^\|/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=*_]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter((paragraph) => /\w/.test(paragraph));
}

// Some packages name their licence without including it.
const MIT_TERMS = read('node_modules/react/LICENSE').replace(/^.*(?=Permission is hereby)/s, '');

function noticeOf({ folder, name, license, author }) {
  const files = fs.readdirSync(folder).filter((file) => NOTICE_FILE.test(file));
  const holder = (author?.name ?? author ?? `the authors of ${name}`).replace(/\s*[<(].*/, '');
  const text = files.map((file) => read(`${folder}/${file}`)).join('\n\n');
  return {
    name,
    licence: license,
    text:
      text ||
      `Copyright ${holder}. Used under the ${license} licence.\n\n${license === 'MIT' ? MIT_TERMS : ''}`,
  };
}

// zxing-wasm's package does not carry the licence of the engine inside it. Playwright has the same.
const [apacheTerms] = read('node_modules/playwright-core/LICENSE').split('END OF TERMS');
const zxing = {
  name: 'zxing-cpp',
  licence: 'Apache-2.0',
  text: `Copyright the ZXing and zxing-cpp authors.\n\n${apacheTerms}`,
};

const byText = new Map();
for (const { name, licence, text } of [...bundledPackages().map(noticeOf), zxing]) {
  const paragraphs = paragraphsOf(text);
  const key = paragraphs.join('\n');
  if (!byText.has(key)) byText.set(key, { names: [], licence, paragraphs });
  const { names } = byText.get(key);
  if (!names.includes(name)) names.push(name);
}

fs.writeFileSync('assets/notices.json', `${JSON.stringify([...byText.values()], null, 1)}\n`);
