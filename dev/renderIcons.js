// Renders the app's icons and splash picture from assets/mark.svg.
const fs = require('node:fs');
const path = require('node:path');
const { Resvg } = require('@resvg/resvg-js');
const { android } = require('../app.config');

const SIZE = 1024;
const assets = path.join(__dirname, '..', 'assets');
const mark = fs.readFileSync(path.join(assets, 'mark.svg'), 'utf8');

// Android's launcher and splash screen both crop to a circle of about two thirds.
const PICTURES = [
  { file: 'icon.png', scale: 1, background: android.adaptiveIcon.backgroundColor },
  { file: 'adaptive-icon.png', scale: 0.66 },
  { file: 'splash-icon.png', scale: 1 },
];

for (const { file, scale, background } of PICTURES) {
  const margin = (SIZE * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <g transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g>
  </svg>`;
  fs.writeFileSync(path.join(assets, file), new Resvg(svg, { background }).render().asPng());
}
