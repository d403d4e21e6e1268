/** Renders app-icon.svg to the launcher and launch screen images of both native projects. */
import {chromium} from '@playwright/test';
import {readFileSync} from 'node:fs';

import {findChromium} from '../e2e/support/findChromium';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Hotar/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** A launcher shows the middle 72 of the SVG's 108 units. */
const CROP_CSS = 'svg {scale: 1.5}';
const VARIANT_CSS = {
  square: CROP_CSS,
  rounded: `${CROP_CSS} div {border-radius: 22%}`,
  foreground: '#background {display: none}',
};

interface IconImage {
  path: string;
  sizePx: number;
  variant: keyof typeof VARIANT_CSS;
}

const IMAGES: IconImage[] = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    sizePx: 1024,
    variant: 'square',
  },
  {
    path: `${IOS_ASSETS}/LaunchIcon.imageset/icon.png`,
    sizePx: 336,
    variant: 'rounded',
  },
  {
    path: `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_icon.png`,
    sizePx: 336,
    variant: 'rounded',
  },
  ...Object.entries(ANDROID_DENSITIES).flatMap(
    ([density, scale]): IconImage[] => [
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
        sizePx: 48 * scale,
        variant: 'rounded',
      },
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
        sizePx: 108 * scale,
        variant: 'foreground',
      },
    ],
  ),
];

async function generateIcons() {
  const svg = readFileSync('scripts/app-icon.svg', 'utf8');
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage();
  for (const {path, sizePx, variant} of IMAGES) {
    await page.setViewportSize({width: sizePx, height: sizePx});
    await page.setContent(
      `<style>body {margin: 0} div {overflow: hidden} svg {display: block} ${VARIANT_CSS[variant]}</style><div>${svg}</div>`,
    );
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({path, omitBackground: variant !== 'square'});
  }
  await browser.close();
}

generateIcons();
