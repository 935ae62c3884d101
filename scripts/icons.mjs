// Writes the app icons and the launch image of both platforms from
// lampArtwork.mjs. The output is committed; run this after changing the artwork.
import {readFileSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {launchChromium} from '../e2e/support/chromium.mjs';
import {createSvg, createVectorDrawable} from './lampArtwork.mjs';

const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';
const APP_ICON_DIRECTORY = 'ios/Duskline/Images.xcassets/AppIcon.appiconset';
const LAUNCH_DIRECTORY = 'ios/Duskline/Images.xcassets/LaunchLamp.imageset';
const STORE_DIRECTORY = 'build/store';
// Equals the image view's size in LaunchScreen.storyboard.
const LAUNCH_IMAGE_POINTS = 180;
const PLAY_ICON_PIXELS = 512;

const readImageEntries = directory =>
  JSON.parse(readFileSync(`${directory}/Contents.json`, 'utf8')).images;

const renderPng = async (page, {path, pixelSize, isOpaque}) => {
  await page.setViewportSize({width: pixelSize, height: pixelSize});
  await page.setContent(`<body style="margin:0">${createSvg({isOpaque})}`);
  await page.screenshot({path, omitBackground: !isOpaque});
};

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

writeFileSync(
  `${DRAWABLE_DIRECTORY}/ic_launcher_foreground.xml`,
  createVectorDrawable({hasGlow: true}),
);
writeFileSync(
  `${DRAWABLE_DIRECTORY}/ic_launcher_monochrome.xml`,
  createVectorDrawable({hasGlow: false}),
);

const images = [
  ...readImageEntries(APP_ICON_DIRECTORY).map(({filename, size, scale}) => ({
    path: `${APP_ICON_DIRECTORY}/${filename}`,
    pixelSize: parseFloat(size) * parseFloat(scale),
    isOpaque: true,
  })),
  ...readImageEntries(LAUNCH_DIRECTORY).map(({filename, scale}) => ({
    path: `${LAUNCH_DIRECTORY}/${filename}`,
    pixelSize: LAUNCH_IMAGE_POINTS * parseFloat(scale),
    isOpaque: false,
  })),
  {
    path: `${STORE_DIRECTORY}/play-icon.png`,
    pixelSize: PLAY_ICON_PIXELS,
    isOpaque: true,
  },
];

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const image of images) {
    await renderPng(page, image);
  }
} finally {
  await browser.close();
}
