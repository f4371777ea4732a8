import { type BrowserContextOptions, chromium, type Page } from "@playwright/test";

import { getLaunchOptions, PHONE_VIEWPORT } from "./chromium";
import { startPreviewServer } from "./previewServer";

const OUTPUT_DIRECTORY = "docs/screenshots";
const GALLERY_IMAGE_PATH =
  "apps/mobile/modules/week-widget/android/src/main/res/drawable-nodpi/week_widget_preview.png";

const origin = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());

async function openSample(options: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    timezoneId: "UTC",
    ...options,
  });
  await page.clock.install({ time: "2026-06-12T18:00:00Z" });
  await page.goto(`${origin}/?sample`);
  await page.getByTestId("home.total").waitFor();
  return page;
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

const lightPage = await openSample({});
await saveScreenshot(lightPage, "home");
await lightPage.getByTestId("home.log").click();
await lightPage.getByTestId("entry.minutes").fill("75");
await saveScreenshot(lightPage, "entry");

const darkPage = await openSample({ colorScheme: "dark" });
for (const tab of ["history", "stats"]) {
  await darkPage.getByTestId(`tab.${tab}`).click();
  await darkPage.getByTestId(`${tab}.row`).nth(3).hover();
  await saveScreenshot(darkPage, tab);
}

const widePage = await openSample({ viewport: { width: 1000, height: 880 } });
await widePage.getByTestId("widget").screenshot({
  path: GALLERY_IMAGE_PATH,
  omitBackground: true,
  style: ':has([data-testid="widget"]) { background: none !important }',
});

await browser.close();
