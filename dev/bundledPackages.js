const fs = require('node:fs');

// The page's source map comes in sections.
const sourcesOf = ({ sources, sections }) => sources ?? sections.flatMap(({ map }) => map.sources);

// Each package that has code in the phone export, or in its reader's page.
module.exports = function bundledPackages() {
  const folders = fs
    .readdirSync('dist', { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => sourcesOf(JSON.parse(fs.readFileSync(`dist/${file}`, 'utf8'))))
    .map((source) => source.match(/node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/)?.[0])
    .filter(Boolean);

  return [...new Set(folders)].sort().map((folder) => ({
    folder,
    ...JSON.parse(fs.readFileSync(`${folder}/package.json`, 'utf8')),
  }));
};
