import { LANGUAGES } from '@/domain/language';

import { listMissingCaptures } from './routeCoverage';

for (const language of LANGUAGES) {
  for (const capture of listMissingCaptures(language)) {
    console.error(`No "${language}" screenshot of ${capture}`);
    process.exitCode = 1;
  }
}
