import { chromium } from "@playwright/test";

import { LOGO_CORNER_RADIUS, LOGO_SHAPES, LOGO_SIZE } from "../apps/mobile/src/theme/logo";
import { BRAND_COLORS } from "../apps/mobile/src/theme/tokens";
import { getLaunchOptions } from "./chromium";

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = "apps/mobile/assets";
// Android masks adaptive icons to a circle of 66/108 of the image width.
const ADAPTIVE_SCALE = 0.66;

const books = LOGO_SHAPES.map(
  ({ path, fill, transform }) => `<path d="${path}" fill="${fill}" transform="${transform}"/>`,
).join("");

function buildBackground(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${BRAND_COLORS.background}"/>`;
}

const markupByFileName = {
  "icon.png": buildBackground(0) + books,
  "splash-icon.png": buildBackground(LOGO_CORNER_RADIUS) + books,
  "adaptive-icon.png": `<g transform-origin="center" transform="scale(${ADAPTIVE_SCALE})">${books}</g>`,
};

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, markup] of Object.entries(markupByFileName)) {
  await page.setContent(
    `<svg style="position:fixed;inset:0" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">${markup}</svg>`,
  );
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: true });
}
await browser.close();
