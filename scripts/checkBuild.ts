import { inspectBuild } from './inspectBuild';

for (const { description, isPassed } of inspectBuild(process.cwd())) {
  console.log(`${isPassed ? 'PASS' : 'FAIL'} ${description}`);
  if (!isPassed) process.exitCode = 1;
}
