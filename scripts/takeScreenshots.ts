import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { writeContactSheet } from './support/contactSheet';
import {
  DEVICES,
  openApp,
  type PageOptions,
  type Preview,
  startPreview,
  waitUntilSettled,
} from './support/preview';
import { ROOT_DIRECTORY } from './support/runExpo';
import type { Shot } from './support/shot';

const SHOT_DIRECTORY = path.join(__dirname, 'screenshots');
const SHOTS_PER_SHEET = 5;
const PAGES_PER_SERIES = 2;

const { values: flags } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    devices: { type: 'string', default: 'medium' },
    themes: { type: 'string', default: 'light,dark' },
    scale: { type: 'string', default: '1' },
  },
});

async function loadShots(): Promise<Shot[]> {
  const modules: { SHOTS: Shot[] }[] = await Promise.all(
    readdirSync(SHOT_DIRECTORY).map((name) => import(path.join(SHOT_DIRECTORY, name))),
  );
  return modules.flatMap(({ SHOTS }) => SHOTS).filter(({ name }) => name.match(flags.filter));
}

async function takeShot(
  preview: Preview,
  shot: Shot,
  pageOptions: Required<PageOptions>,
  outputPath: string,
): Promise<void> {
  const device = { ...pageOptions.device, height: shot.height ?? pageOptions.device.height };
  const page = await preview.createPage({ ...pageOptions, device });
  const reportError = (error: unknown): void => {
    console.error(`${shot.name}: ${String(error)}`);
    process.exitCode = 1;
  };
  page.on('pageerror', reportError);
  await openApp(page, shot.route, shot.options)
    .then(() => shot.prepare?.(page))
    .catch(reportError);
  await waitUntilSettled(page);
  await page.screenshot({ path: outputPath });
  await page.close();
}

async function takeSeries(
  preview: Preview,
  shots: Shot[],
  deviceName: keyof typeof DEVICES,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', `${deviceName}-${colorScheme}`);
  mkdirSync(outputDirectory, { recursive: true });
  const getPath = (name: string): string => path.join(outputDirectory, `${name}.png`);
  const options = { device: DEVICES[deviceName], colorScheme, deviceScaleFactor: +flags.scale };

  // The loops share one iterator, so one page renders while another waits to settle.
  const remainingShots = shots.values();
  await Promise.all(
    Array.from({ length: PAGES_PER_SERIES }, async () => {
      for (const shot of remainingShots) await takeShot(preview, shot, options, getPath(shot.name));
    }),
  );

  const pathsByHeight = shots
    .toSorted((first, second) => (first.height ?? 0) - (second.height ?? 0))
    .map(({ name }) => getPath(name));
  for (let start = 0; start < shots.length; start += SHOTS_PER_SHEET) {
    const images = pathsByHeight.slice(start, start + SHOTS_PER_SHEET);
    const sheetPath = getPath(`sheet-${start / SHOTS_PER_SHEET + 1}`);
    await writeContactSheet(images, sheetPath);
    console.log(`${sheetPath}: ${images.map((image) => path.parse(image).name).join(', ')}`);
  }
}

async function takeScreenshots(): Promise<void> {
  const shots = await loadShots();
  const preview = await startPreview();
  for (const deviceName of flags.devices.split(',') as (keyof typeof DEVICES)[]) {
    const themes = flags.themes.split(',') as ('light' | 'dark')[];
    await Promise.all(themes.map((theme) => takeSeries(preview, shots, deviceName, theme)));
  }
  await preview.close();
}

void takeScreenshots();
