import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { NATIVE_DIRECTORY } from './runExpo';

export const MAX_BYTECODE_SIZE = 5_600_000;
export const MAX_ASSET_SIZE = 6_000_000;

/** The production export of one platform. Sizes are in bytes. */
export interface Bundle {
  platform: string;
  /** Null on Linux on Arm, which has no Hermes compiler. */
  bytecodeSize: number | null;
  assetSize: number;
  /** The modules of the source map, as `/src/…` or `/node_modules/…`. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmark|scripts)\/|\.(test|fake)\.tsx?$/;

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(NATIVE_DIRECTORY, relativePath), 'utf8'));
}

function getFileSize(relativePath: string): number {
  return statSync(path.join(NATIVE_DIRECTORY, relativePath)).size;
}

/** Reads the output of `npm run build`. */
export function readBundles(): Bundle[] {
  const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => {
    const assetPaths = [...new Set(assets.map((asset) => asset.path))];
    return {
      platform,
      bytecodeSize: bundle.endsWith('.hbc') ? getFileSize(bundle) : null,
      assetSize: assetPaths.reduce((size, assetPath) => size + getFileSize(assetPath), 0),
      sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    };
  });
}

export function listBundleProblems(bundle: Bundle): string[] {
  const { platform, bytecodeSize, assetSize, sourcePaths } = bundle;
  const problems = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `the source map contains the development file ${sourcePath}`);
  if (!sourcePaths.includes('/App.tsx')) {
    problems.push('the source map lacks /App.tsx, so its paths have an unexpected format');
  }
  if (bytecodeSize !== null && bytecodeSize > MAX_BYTECODE_SIZE) {
    problems.push(`bytecodeSize ${bytecodeSize} exceeds the limit of ${MAX_BYTECODE_SIZE}`);
  }
  if (assetSize > MAX_ASSET_SIZE) {
    problems.push(`assetSize ${assetSize} exceeds the limit of ${MAX_ASSET_SIZE}`);
  }
  return problems.map((problem) => `${platform}: ${problem}`);
}
