// Draws the app's icons into assets/ and public/. Run it after changing the mark: node scripts/draw-icons.mjs
import { chromium } from "@playwright/test";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { root } from "./run.mjs";
import { systemChromium } from "./test-tools.mjs";

/** A tick whose long arm is caught by the wind, on a 100-unit square. */
function mark(color, scale) {
  const strokes = [
    `<path d="M20 58 38 76C50 64 62 52 62 30"/><path d="M49 38 62 22 75 38"/>`,
    `<path d="M77 54C75 63 70 70 64 76" opacity=".55"/>`,
  ].join("");
  const transform = `translate(50 50) scale(${scale}) translate(-49 -49)`;
  return `<g transform="${transform}" fill="none" stroke="${color}" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">${strokes}</g>`;
}

const sky = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#14939b"/><stop offset="1" stop-color="#095a61"/></linearGradient>`;
const ground = (corner) => `${sky}<rect width="100" height="100" rx="${corner}" fill="url(#sky)"/>`;
const svg = (content) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>\n`;

const square = svg(ground(0) + mark("#fff", 0.82));
const rounded = svg(ground(22) + mark("#fff", 0.9));
const pictures = [
  ["assets/icon.png", 1024, square],
  ["assets/adaptive-icon.png", 1024, svg(mark("#fff", 0.58))],
  ["assets/notification-icon.png", 96, svg(mark("#fff", 1.25))],
  ["assets/splash-light.png", 512, svg(mark("#0b6e75", 0.9))],
  ["assets/splash-dark.png", 512, svg(mark("#5cc8cf", 0.9))],
  ["public/icons/192.png", 192, rounded],
  ["public/icons/512.png", 512, rounded],
  ["public/icons/maskable.png", 512, square],
];

writeFileSync(join(root, "public/icons/icon.svg"), rounded);
const browser = await chromium.launch({ executablePath: systemChromium() });
const page = await browser.newPage();
for (const [path, size, picture] of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0">${picture}</body>`);
  await page.screenshot({ path: join(root, path), omitBackground: true });
}
await browser.close();
