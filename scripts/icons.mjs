// Draws the icons and splash images in mobile/assets from mark.svg.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { chromiumEnv } from "./lib/chromium.mjs";
import { MOBILE } from "./lib/run.mjs";

const NO_GROUND = "rect { display: none }";
const WHITE = `${NO_GROUND} path { stroke: #FFF } circle { fill: #FFF }`;
const DARK = "rect { fill: #392E2B } path { stroke: #F0794A } circle { fill: #4A9D92 }";

const IMAGES = {
  // The system rounds the corners.
  icon: { size: 1024, style: "rect { rx: 0 }" },
  // Android's masks keep only the middle 61%.
  "adaptive-icon": { size: 1024, style: `${NO_GROUND} svg { scale: 0.72 }` },
  "notification-icon": { size: 96, style: `${WHITE} svg { scale: 1.4 }` },
  splash: { size: 512, style: "" },
  "splash-dark": { size: 512, style: DARK },
  favicon: { size: 48, style: "" },
};

const mark = readFileSync(join(MOBILE, "assets/mark.svg"), "utf8");
const browser = await chromium.launch({ executablePath: chromiumEnv().CHROMIUM_PATH });
const page = await browser.newPage();
for (const [name, { size, style }] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>svg { position: fixed; inset: 0 } ${style}</style>${mark}`);
  await page.screenshot({ path: join(MOBILE, `assets/${name}.png`), omitBackground: true });
}
await browser.close();
