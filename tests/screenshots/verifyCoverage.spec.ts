import { expect, test } from '@playwright/test';

import { LANGUAGES } from '@/domain/language';

import { listMissingCaptures } from './routeCoverage';

// One worker runs the files in alphabetical order, so this file's name must sort after every tour's.
for (const language of LANGUAGES) {
  test(`every route has a screenshot for each role that reaches it @${language}`, () => {
    expect(listMissingCaptures(language), 'routes without a screenshot').toEqual([]);
  });
}
