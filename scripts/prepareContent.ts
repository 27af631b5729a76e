// Runs each Content/*/prepare.ts, which builds the bundled data from installed packages.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';

// The Quran runs first because other content quotes it.
const contentNames = new Set(['Quran', ...readdirSync('Content')]);

for (const contentName of contentNames) {
  const scriptPath = `Content/${contentName}/prepare.ts`;
  if (existsSync(scriptPath)) {
    execFileSync(process.execPath, ['--import', 'tsx', scriptPath], { stdio: 'inherit' });
  }
}
