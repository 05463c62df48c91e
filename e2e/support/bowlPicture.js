import sharp from "sharp";

const BROTHS = {
  shoyu: ["#c9852f", "#7c3f12"],
  shio: ["#f3dc97", "#d2a748"],
  miso: ["#e9a650", "#b8641f"],
  tonkotsu: ["#f8ebd2", "#dcbd8c"],
  tsukemen: ["#a9703a", "#5e3415"],
  other: ["#e8672f", "#a82a12"],
};
const GLAZES = ["#a3201b", "#1f3d63", "#23211f", "#2f5d50"];
const TABLES = ["#b9834d", "#6d4526", "#d2ab78"];

const repeat = (count, draw) => Array.from({ length: count }, (_, i) => draw(i)).join("");
// A point of a sunflower spiral: evenly scattered, and the same every time.
const scatter = (i, count, radius) => {
  const distance = radius * Math.sqrt((i + 0.5) / count);
  return `translate(${distance * Math.cos(i * 2.4)} ${distance * Math.sin(i * 2.4)})`;
};
const placed = (x, y, angle, shapes) =>
  `<g filter="url(#lift)"><g transform="translate(${x} ${y}) rotate(${angle})">${shapes}</g></g>`;

const grain = (i) =>
  `<path d="M0 ${i * 31}q400 ${((i * 37) % 50) - 25} 800 0t800 0" fill="none" stroke="#3a1f0a"
    stroke-opacity="${0.04 + (i % 4) * 0.025}" stroke-width="${2 + ((i * 7) % 9)}"/>`;

const noodle = (i) => {
  const line = `d="M-250 0q42 -34 84 0t84 0t84 0t84 0t84 0t84 0" fill="none" stroke-linecap="round"`;
  return `<g transform="rotate(${Math.floor(i / 9) * 38 - 50}) translate(${(i * 23) % 40} ${(i % 9) * 25 - 100})">
    <path ${line} stroke="#b8862b" stroke-width="21"/><path ${line} stroke="#f6d977" stroke-width="15"/></g>`;
};

const PORK = `<ellipse rx="128" ry="108" fill="#8a4420"/><ellipse rx="116" ry="96" fill="#dfa587"/>
  <path d="M-92 10a92 74 0 1 1 110 62a66 54 0 0 1 -68 -76a44 36 0 0 1 84 14a20 16 0 0 1 -38 4"
    fill="none" stroke="#f8e4cf" stroke-width="15" stroke-linecap="round"/>`;
const EGG = `<ellipse rx="72" ry="94" fill="#d9ab70"/><ellipse rx="66" ry="88" fill="#fffaf0"/>
  <circle cy="12" r="46" fill="url(#yolk)"/><ellipse cx="-14" cy="-4" rx="12" ry="7" fill="#fff" opacity=".55"/>`;
const NORI = `<rect x="-95" y="-140" width="190" height="280" rx="5" fill="#16281b"/>
  ${repeat(13, (i) => `<path d="M-90 ${i * 21 - 126}h180" stroke="#2f4a31" stroke-width="3" stroke-dasharray="${9 + i} 7"/>`)}`;
const BAMBOO = `<rect x="-20" y="-80" width="40" height="160" rx="7" fill="#c8923f"/>
  <path d="M-7 -72v144M8 -72v144" stroke="#9c6a24" stroke-width="3"/>`;
const FISH_CAKE = `${repeat(12, (i) => `<circle cx="48" r="15" fill="#fffdf8" transform="rotate(${i * 30})"/>`)}
  <circle r="52" fill="#fffdf8"/><path d="M0 0a7 7 0 0 1 14 0a15 15 0 0 1 -30 0a23 23 0 0 1 46 0a31 31 0 0 1 -50 24"
    fill="none" stroke="#ee5f8b" stroke-width="8" stroke-linecap="round"/>`;
const ONIONS = repeat(
  30,
  (i) => `<ellipse rx="15" ry="11" fill="#e3f0bd" stroke="${i % 3 ? "#4f9a2c" : "#8cc152"}"
    stroke-width="7" transform="${scatter(i, 30, 84)} rotate(${i * 50})"/>`,
);
const CHOPSTICK = `<path d="M-11 -520h22l-6 1040h-10z" fill="#2b1a12"/><path d="M-11 -520h22l-1 150h-20z" fill="#b92b22"/>`;

const drawBowl = (soupType, variant) => {
  const [light, dark] = BROTHS[soupType];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <radialGradient id="broth"><stop offset=".45" stop-color="${light}"/><stop offset="1" stop-color="${dark}"/></radialGradient>
    <radialGradient id="yolk"><stop stop-color="#e8650a"/><stop offset="1" stop-color="#fbb42c"/></radialGradient>
    <radialGradient id="china"><stop offset=".86" stop-color="#cdbfa8"/><stop offset="1" stop-color="#fffaf0"/></radialGradient>
    <radialGradient id="shade"><stop offset=".85" stop-opacity=".55"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <filter id="lift" x="-50%" y="-30%" width="200%" height="160%"><feDropShadow dx="4" dy="7" stdDeviation="6" flood-opacity=".4"/></filter>
    <rect width="1600" height="1200" fill="${TABLES[variant % TABLES.length]}"/>${repeat(40, grain)}
    ${placed(1440, 620, 4, CHOPSTICK)}${placed(1482, 620, 6, CHOPSTICK)}
    <circle cx="822" cy="630" r="580" fill="url(#shade)"/>
    <g transform="translate(800 600) rotate(${variant * 47})">
      <circle r="530" fill="${GLAZES[variant % GLAZES.length]}"/><circle r="502" fill="url(#china)"/>
      ${repeat(36, (i) => `<path d="M-26 -460v-26h52v26h-36v-13h20" fill="none" stroke="#b92b22" stroke-width="5" transform="rotate(${i * 10})"/>`)}
      <circle r="436" fill="url(#broth)"/>
      ${repeat(150, (i) => `<circle r="${4 + ((i * 7) % 13)}" fill="#ffe9a8" fill-opacity=".25" stroke="#fff3c9" stroke-opacity=".4" transform="${scatter(i, 150, 415)}"/>`)}
      ${placed(-30, 90, 0, repeat(27, noodle))}
      ${placed(150, -330, 22, NORI)}${placed(280, -250, 44, NORI)}
      ${placed(-70, -250, 10, PORK)}${placed(-225, -140, 70, PORK)}
      ${repeat(4, (i) => placed(i * 40 - 40, 300 - i * 9, 14 - i * 11, BAMBOO))}
      ${placed(290, 10, 60, EGG)}${placed(235, 165, 115, EGG)}
      ${placed(-255, 150, 0, FISH_CAKE)}${placed(40, -40, 0, ONIONS)}
    </g></svg>`;
};

const rendered = new Map();

// A 1600x1200 JPEG of a drawn bowl. Each variant has another bowl, table and turn.
export const bowlPicture = ({ soupType = "shoyu", variant = 0 } = {}) => {
  const svg = drawBowl(soupType, variant);
  if (!rendered.has(svg)) rendered.set(svg, sharp(Buffer.from(svg)).jpeg().toBuffer());
  return rendered.get(svg);
};
