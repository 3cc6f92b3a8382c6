import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const MAX_ANDROID_BYTECODE_BYTES = 7_000_000;
const MAX_ANDROID_ASSET_BYTES = 4_000_000;
const TOOLING_DIRECTORIES = ['dev/', 'tests/', 'bench/'];

const platformFilesSchema = z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) });
const exportMetadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface BuildCheck {
  description: string;
  isPassed: boolean;
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readSourceMapPaths(bundlePath: string): string[] {
  return sourceMapSchema.parse(readJson(`${bundlePath}.map`)).sources.map((source) => source.replace(/^\//, ''));
}

/** esbuild starts each module of an unminified bundle with a comment that holds its path. */
function readModuleCommentPaths(bundlePath: string): string[] {
  return readFileSync(bundlePath, 'utf8').match(/(?<=^\/\/ )\S+$/gm) ?? [];
}

function checkSources(bundleName: string, sourcePaths: string[]): BuildCheck {
  // Without this, a change in the bundler's path format would let every bundle pass.
  if (!sourcePaths.some((path) => path.startsWith('domain/'))) {
    return { description: `${bundleName} lists no source under domain/`, isPassed: false };
  }
  const toolingPaths = sourcePaths.filter((path) => TOOLING_DIRECTORIES.some((prefix) => path.startsWith(prefix)));
  return {
    description: `${bundleName} sources from ${TOOLING_DIRECTORIES.join(', ')}: ${toolingPaths.join(', ') || 'none'}`,
    isPassed: toolingPaths.length === 0,
  };
}

function checkSize(name: string, filePaths: string[], maxBytes: number): BuildCheck {
  const byteCount = [...new Set(filePaths)].reduce((sum, path) => sum + statSync(path).size, 0);
  return {
    description: `${name}: ${(byteCount / 1e6).toFixed(2)} MB, limit ${maxBytes / 1e6} MB`,
    isPassed: byteCount <= maxBytes,
  };
}

/** Checks dist/ and the functions bundle under `rootDirectory`. */
export function inspectBuild(rootDirectory: string): BuildCheck[] {
  const getExportPath = (path: string): string => join(rootDirectory, 'dist', path);
  const { android, ios } = exportMetadataSchema.parse(readJson(getExportPath('metadata.json'))).fileMetadata;
  const androidAssetPaths = android.assets.map((asset) => getExportPath(asset.path));
  return [
    checkSources('Android', readSourceMapPaths(getExportPath(android.bundle))),
    checkSources('iOS', readSourceMapPaths(getExportPath(ios.bundle))),
    checkSources('Functions', readModuleCommentPaths(join(rootDirectory, 'functions/dist/index.js'))),
    checkSize('Android bytecode', [getExportPath(android.bundle)], MAX_ANDROID_BYTECODE_BYTES),
    checkSize('Android assets', androidAssetPaths, MAX_ANDROID_ASSET_BYTES),
  ];
}
