// Draws the app's icon, adaptive icon and splash from its mark.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { BRAND, MARK } from '@/constants/brand';

const BACKDROP = `<linearGradient id="wash" x2="0" y2="1"><stop stop-color="${BRAND.light}"/>
  <stop offset="1" stop-color="${BRAND.deep}"/></linearGradient><rect width="100" height="100" fill="url(#wash)"/>`;

function draw(name: string, scale: number, backdrop = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">${backdrop}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${BRAND.ink}">
      <path d="${MARK.strokes}" stroke="${BRAND.ink}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/>
      <path d="${MARK.noteHead}"/>
    </g></svg>`;
  writeFileSync(`src/assets/${name}.png`, new Resvg(svg).render().asPng());
}

draw('icon', 0.68, BACKDROP);
// Android may crop these two to a circle.
draw('adaptive-icon', 0.48);
draw('splash', 0.8);
