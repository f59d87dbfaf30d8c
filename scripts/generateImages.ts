import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import { IMAGE_DEFINITIONS } from './artwork/catalog';
import { renderContactSheet } from './artwork/core/contactSheet';
import { renderImage, type ImageDefinition } from './artwork/core/render';

const CONTACT_SHEET_PATH = 'dist/contact-sheet.png';
const MAX_CANDIDATE_COUNT = 12;

async function writeOutput(path: string, content: Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  console.log(`${path} ${Math.round(content.length / 1000)} kB`);
}

async function writeAssets(definitions: readonly ImageDefinition[]): Promise<void> {
  for (const definition of definitions) {
    await writeOutput(join('assets', definition.path), await renderImage(definition));
  }
}

/** Renders each definition with `count` consecutive seeds, starting at its own. */
async function writeCandidates(
  definitions: readonly ImageDefinition[],
  count: number,
): Promise<void> {
  if (!Number.isInteger(count) || count < 1 || count > MAX_CANDIDATE_COUNT) {
    throw new Error(
      `--candidates must be an integer from 1 to ${MAX_CANDIDATE_COUNT}, got ${count}`,
    );
  }
  const images: Buffer[] = [];
  for (const definition of definitions) {
    for (let seed = definition.seed; seed < definition.seed + count; seed += 1) {
      images.push(await renderImage({ ...definition, seed }));
      console.log(`cell ${images.length}: ${definition.path}, seed ${seed}`);
    }
  }
  await writeOutput(CONTACT_SHEET_PATH, await renderContactSheet(images));
}

async function generateImages(): Promise<void> {
  const { values } = parseArgs({
    options: { only: { type: 'string', default: '' }, candidates: { type: 'string' } },
  });
  const pathPattern = new RegExp(values.only);
  const definitions = IMAGE_DEFINITIONS.filter(({ path }) => pathPattern.test(path));
  if (definitions.length === 0) throw new Error(`--only "${values.only}" matches no image path`);
  if (values.candidates === undefined) await writeAssets(definitions);
  else await writeCandidates(definitions, Number(values.candidates));
}

generateImages().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
