// Runs every *.check.ts in this directory against the reference directory given as the argument.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const referenceDirectory = process.argv[2];
if (!referenceDirectory || !existsSync(referenceDirectory)) {
  console.error(`Usage: npm run check:reference -- DIR (DIR was ${referenceDirectory ?? 'not given'})`);
  process.exit(2);
}

for (const fileName of readdirSync(__dirname).filter((name) => name.endsWith('.check.ts'))) {
  console.log(`\n${fileName}`);
  const commandArguments = ['--import', 'tsx', path.join(__dirname, fileName), path.resolve(referenceDirectory)];
  if (spawnSync(process.execPath, commandArguments, { stdio: 'inherit' }).status !== 0) process.exitCode = 1;
}
