// Draws the phones' and the browser's icons. The picture is components/common/BowlMark.jsx's.
import path from "node:path";

import sharp from "sharp";

import { APP_DIR } from "./lib/project.js";

// The pattern is cut out of the bowl, so that it also shows in Android's one-colour icon.
const MARK = `
  <mask id="pattern" maskUnits="userSpaceOnUse" x="0" y="0" width="96" height="96">
    <rect width="96" height="96" fill="#fff"/>
    <path d="M22 66v-8h9v8h8.5v-8h8.5v8h8.5v-8H65v8h9v-8" fill="none" stroke="#000" stroke-width="2"/>
  </mask>
  <g mask="url(#pattern)">
    <path d="M66 50l5-19 15 4-4 15z" fill="#35594A"/>
    <g fill="none" stroke-linecap="round">
      <path d="M34 13L88 6M34 20l54-4" stroke="#B9824F" stroke-width="3"/>
      <path d="M43 11c-3 14 3 24 0 39M50 10c-3 14 3 25 0 40M57 9c-3 14 3 26 0 41" stroke="#F2C14E" stroke-width="4"/>
    </g>
    <circle cx="24" cy="48" r="11" fill="#F6E7C8"/><circle cx="24" cy="48" r="6" fill="#F08A24"/>
    <path d="M8 49h80c0 15-9 27-23 33v6H31v-6C17 76 8 64 8 49z" fill="#1D8FC0"/>
  </g>`;

const CREAM = "#FFF6E5";
// Android may cut its icon, and the splash, down to a circle.
const ICONS = {
  "assets/icon": { margin: 16, background: CREAM },
  "assets/adaptiveIcon": { margin: 48 },
  "assets/mark": { margin: 2 },
  "public/icons/any-192": { margin: 16, background: CREAM, size: 192 },
  "public/icons/any-512": { margin: 16, background: CREAM, size: 512 },
  "public/icons/maskable-512": { margin: 28, background: CREAM, size: 512 },
};

for (const [name, { margin, background, size = 1024 }] of Object.entries(ICONS)) {
  const box = [-margin, -margin, 96 + 2 * margin, 96 + 2 * margin].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box}">${MARK}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (background) image.flatten({ background });
  await image.png({ palette: true }).toFile(path.join(APP_DIR, `${name}.png`));
}
