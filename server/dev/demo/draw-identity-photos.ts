import sharp from 'sharp';
import { getCyclicItem } from './demo-context.ts';
import type { DemoIdentity } from './partner-profiles.ts';

const SKIN_COLORS = ['#c98b5e', '#a86a42', '#dca57a'];
const SHIRT_COLORS = ['#035df9', '#15ab64', '#f64200', '#d946b8'];
const CURP_SEX_INDEX = 10;
const REJECTED_BLUR_SIGMA = 5;

/** SVG elements that fill 300 × 400 units. */
function drawPortrait({ legalName, curp }: DemoIdentity): string {
  const skinColor = getCyclicItem(SKIN_COLORS, legalName.length);
  const hairHeight = curp[CURP_SEX_INDEX] === 'M' ? 240 : 140;
  return `
    <rect width="300" height="400" fill="#dbe7f5"/>
    <rect x="70" y="66" width="160" height="${hairHeight}" rx="76" fill="#2b1b14"/>
    <path d="M14 400q0-96 106-104h60q106 8 106 104z" fill="${getCyclicItem(SHIRT_COLORS, legalName.length)}"/>
    <path d="M122 240h56v58q-28 40-56 0z" fill="${skinColor}"/>
    <ellipse cx="150" cy="178" rx="68" ry="86" fill="${skinColor}"/>
    <path d="M78 164q0-88 72-88t72 88q-18-20-34-44q-50 28-110 44z" fill="#2b1b14"/>
    <circle cx="124" cy="182" r="6" fill="#2b1b14"/>
    <circle cx="176" cy="182" r="6" fill="#2b1b14"/>
    <path d="M150 190l-6 20h10M128 226q22 18 44 0" fill="none" stroke="#6e3a24" stroke-width="4" stroke-linecap="round"/>`;
}

function drawCard(identity: DemoIdentity, birthDate: string): string {
  const fields = [
    ['NOMBRE', identity.legalName],
    ['FECHA DE NACIMIENTO', birthDate],
    ['CURP', identity.curp],
  ];
  const fieldElements = fields.map(
    ([label, value], index) => `
      <text x="330" y="${212 + index * 104}" font-size="18" fill="#5b6b82">${label}</text>
      <text x="330" y="${250 + index * 104}" font-size="32" fill="#111827">${value}</text>`,
  );
  return `
    <rect width="860" height="560" fill="#b9a58c"/>
    <rect x="30" y="30" width="800" height="500" rx="28" fill="#fbfaf5"/>
    <path d="M30 124V58q0-28 28-28h744q28 0 28 28v66z" fill="#475569"/>
    <g transform="translate(62 168) scale(.78)">${drawPortrait(identity)}</g>
    <g font-family="sans-serif" font-weight="bold">
      <text x="62" y="88" font-size="28" fill="#fff">IDENTIFICACIÓN DE MUESTRA · SIN VALIDEZ</text>
      ${fieldElements.join('')}
    </g>`;
}

function loadSvg(width: number, height: number, elements: string) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements}</svg>`,
    ),
  );
}

/** A sample card and a matching portrait. A rejected identity's card is out of focus. */
export async function drawIdentityPhotos(identity: DemoIdentity, birthDate: string) {
  const card = loadSvg(860, 560, drawCard(identity, birthDate));
  if (identity.decision?.state === 'rejected') card.blur(REJECTED_BLUR_SIGMA);
  const portrait = loadSvg(600, 800, `<g transform="scale(2)">${drawPortrait(identity)}</g>`);
  return { idPhoto: await card.jpeg().toBuffer(), selfie: await portrait.jpeg().toBuffer() };
}
