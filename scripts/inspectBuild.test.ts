import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { inspectBuild } from './inspectBuild';

const rootDirectory = mkdtempSync(join(tmpdir(), 'build-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function createSourceMap(...sources) {
  return JSON.stringify({ sources: ['/domain/time.ts', ...sources] });
}

const CLEAN_BUILD = {
  'dist/metadata.json': JSON.stringify({
    fileMetadata: {
      android: { bundle: 'android.hbc', assets: [{ path: 'font' }] },
      ios: { bundle: 'ios.hbc', assets: [] },
    },
  }),
  'dist/font': '',
  'dist/android.hbc': '',
  'dist/android.hbc.map': createSourceMap('/node_modules/library/dev/index.js'),
  'dist/ios.hbc.map': createSourceMap(),
  'functions/dist/index.js': '// domain/time.ts\n',
};

function getFailures(changedFiles) {
  for (const [path, content] of Object.entries({ ...CLEAN_BUILD, ...changedFiles })) {
    mkdirSync(dirname(join(rootDirectory, path)), { recursive: true });
    writeFileSync(join(rootDirectory, path), content);
  }
  return inspectBuild(rootDirectory).flatMap((check) => (check.isPassed ? [] : check.description));
}

describe('inspectBuild', () => {
  it("passes a build whose only dev directory is a library's", () => {
    expect(getFailures({})).toEqual([]);
  });

  it.each([
    ['dev code in the Android export', 'dist/android.hbc.map', createSourceMap('/dev/lan.ts'), 'dev/lan.ts'],
    ['dev code in the iOS export', 'dist/ios.hbc.map', createSourceMap('/dev/lan.ts'), 'dev/lan.ts'],
    ['dev code in the functions', 'functions/dist/index.js', '// domain/time.ts\n// dev/lan.ts\n', 'dev/lan.ts'],
    ['a bundle whose sources it cannot read', 'functions/dist/index.js', 'var a=1', 'no source'],
    ['bytecode over 7 MB', 'dist/android.hbc', Buffer.alloc(7_000_001), 'Android bytecode'],
    ['assets over 4 MB', 'dist/font', Buffer.alloc(4_000_001), 'Android assets'],
  ])('fails on %s', (_description, path, content, expectedText) => {
    expect(getFailures({ [path]: content })).toEqual([expect.stringContaining(expectedText)]);
  });
});
