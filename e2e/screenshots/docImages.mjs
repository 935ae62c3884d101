import {readFile} from 'node:fs/promises';
import path from 'node:path';

/** The screenshots in each image of docs/images, from left to right. */
const MONTAGES = {
  overview: ['light/home', 'light/light', 'light/schedules', 'dark/auto-mode'],
  setup: ['light/scan-searching', 'light/wifi-progress', 'light/name'],
};
const MONTAGE_STYLE = `
  main {display: inline-flex; gap: 24px; padding: 24px; background: #d9d2ca}
  img {border-radius: 36px}`;
const WIDE_VIEWPORT = {width: 1280, height: 900};

const toImageTag = async filePath =>
  `<img src="data:image/png;base64,${await readFile(filePath, 'base64')}">`;

/** Writes the images of docs/images to the docs directory in `outputDirectory`. */
export const captureDocImages = async (preview, outputDirectory) => {
  const getOutputPath = name =>
    path.join(outputDirectory, 'docs', `${name}.png`);
  const {page} = await preview.openApp({
    scenario: 'home',
    viewport: WIDE_VIEWPORT,
  });
  await page.frameLocator('iframe').getByText('1 offline').waitFor();
  await page.screenshot({path: getOutputPath('preview')});

  await page.goto('about:blank');
  for (const [name, screenshotNames] of Object.entries(MONTAGES)) {
    const imageTags = await Promise.all(
      screenshotNames.map(screenshotName =>
        toImageTag(path.join(outputDirectory, `regular-${screenshotName}.png`)),
      ),
    );
    await page.setContent(
      `<style>${MONTAGE_STYLE}</style><main>${imageTags.join('')}</main>`,
    );
    await page.locator('main').screenshot({path: getOutputPath(name)});
  }
  await page.close();
};

/** The names of the states that `captureDocImages` needs. */
export const DOC_STATE_NAMES = Object.values(MONTAGES)
  .flat()
  .map(screenshotName => path.basename(screenshotName));
