// Draws every image in assets/ from one bus mark. Needs `chromium` on PATH.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumOptions } from './chromium';
import { PALETTES } from '../includes/theme/palette';

const { light, dark } = PALETTES;

// A bus from the front, in a square of 100. One colour with holes, as Android keeps only the shape of some icons.
const bus = colour => `
    <mask id="holes">
        <rect width="100" height="100" fill="#fff" />
        <rect x="35" y="11" width="30" height="6" rx="3" />
        <rect x="22" y="24" width="56" height="31" rx="6" />
        <circle cx="29" cy="69" r="6.5" />
        <circle cx="71" cy="69" r="6.5" />
    </mask>
    <g fill="${colour}" mask="url(#holes)">
        <rect x="14" y="3" width="72" height="82" rx="15" />
        <rect x="20" y="72" width="17" height="25" rx="6" />
        <rect x="63" y="72" width="17" height="25" rx="6" />
        <rect x="3" y="27" width="7" height="20" rx="3.5" />
        <rect x="90" y="27" width="7" height="20" rx="3.5" />
    </g>`;

// `scale` is the mark's share of the side. Launchers may crop an adaptive icon to a circle of 61% of it.
const IMAGES = {
    'icon': { side: 1024, scale: 0.64, colour: light.background, ground: light.accent },
    'adaptive-icon': { side: 1024, scale: 0.44, colour: light.background },
    'monochrome-icon': { side: 1024, scale: 0.44, colour: '#fff' },
    'splash-light': { side: 1024, scale: 0.8, colour: light.accent },
    'splash-dark': { side: 1024, scale: 0.8, colour: dark.accent },
    'notification-icon': { side: 96, scale: 0.92, colour: '#fff' },
    'favicon': { side: 96, scale: 0.78, colour: light.background, ground: light.accent, radius: 22 }
};

const svg = ({ scale, colour, ground = 'none', radius = 0 }) => `
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
        <rect width="100" height="100" rx="${radius}" fill="${ground}" />
        <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${bus(colour)}</g>
    </svg>`;

async function drawIcons() {
    const browser = await chromium.launch(chromiumOptions());

    try {
        for (const [name, image] of Object.entries(IMAGES)) {
            const page = await browser.newPage({ viewport: { width: image.side, height: image.side } });

            await page.setContent(svg(image));
            await page.screenshot({ path: path.join(__dirname, '../assets', `${name}.png`), omitBackground: true });
        }
    } finally {
        await browser.close();
    }
}

drawIcons();
