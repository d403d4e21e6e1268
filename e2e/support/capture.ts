import {expect, type Page} from '@playwright/test';

import {findAxeViolations, findSmallTargets} from './accessibility';
import {setDeviceState} from './phone';

const OUTPUT_DIRECTORY = 'captures';
const LAYOUT_DELAY_MS = 350;
const SHEET_GAP = 12;

const LARGE = {width: 390, height: 844};
const SMALL = {width: 320, height: 568};
const DEFAULT_VARIANT = {languageCode: 'en', viewport: LARGE, textScale: 100};
const VARIANTS = [
  DEFAULT_VARIANT,
  {languageCode: 'ro', viewport: LARGE, textScale: 100},
  {languageCode: 'ro', viewport: LARGE, textScale: 130},
  {languageCode: 'ro', viewport: SMALL, textScale: 100},
  {languageCode: 'en', viewport: SMALL, textScale: 100},
];

async function applyVariant(
  page: Page,
  {languageCode, viewport, textScale}: typeof DEFAULT_VARIANT,
) {
  await page.setViewportSize(viewport);
  await setDeviceState(page, {languageCode});
  await page.evaluate(scale => {
    document.documentElement.style.fontSize = `${scale}%`;
  }, textScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function writeContactSheet(page: Page, name: string, images: Buffer[]) {
  const sheet = await page.context().newPage();
  const width = VARIANTS.reduce(
    (total, {viewport}) => total + viewport.width + SHEET_GAP,
    -SHEET_GAP,
  );
  await sheet.setViewportSize({width, height: LARGE.height});
  await sheet.setContent(
    `<body style="margin:0;display:flex;align-items:start;gap:${SHEET_GAP}px;background:#3A3F49">` +
      images
        .map(
          image =>
            `<img src="data:image/png;base64,${image.toString('base64')}">`,
        )
        .join(''),
  );
  await sheet.screenshot({path: `${OUTPUT_DIRECTORY}/${name}.png`});
  await sheet.close();
}

/**
 * Writes captures/<name>.png, which shows the current state in every variant
 * side by side, and checks the state's accessibility.
 */
export async function captureState(page: Page, name: string) {
  // A toast keeps the language in which it was raised.
  await expect(page.getByTestId('toast')).toHaveCount(0);
  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    images.push(await page.screenshot());
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await writeContactSheet(page, name, images);
  expect
    .soft(await findAxeViolations(page), `axe violations in ${name}`)
    .toEqual([]);
  expect
    .soft(await findSmallTargets(page), `small targets in ${name}`)
    .toEqual([]);
}
