// Exports the real entry for each platform, reports its size, and fails if it includes code from dev, test or server.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.expo/bundle-check';
const EXCLUDED_SOURCE = /^\/?(dev|test|server)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function readOutputJson<Json>(relativePath: string): Json {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Json;
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = relativePaths.reduce((sum, file) => sum + statSync(path.join(OUTPUT_DIRECTORY, file)).size, 0);
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const exportFlags = ['--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags];
execFileSync('npx', ['expo', 'export', ...exportFlags], { stdio: ['ignore', 'ignore', 'inherit'] });

const outputFiles = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' });
const sourcePaths = outputFiles
  .filter((file) => file.endsWith('.map'))
  .flatMap((file) => readOutputJson<{ sources: string[] }>(file).sources);
assert.ok(sourcePaths.includes('/App.tsx'), 'Expected source map paths relative to the project root');
assert.deepEqual(
  sourcePaths.filter((sourcePath) => EXCLUDED_SOURCE.test(sourcePath)),
  [],
  'A real bundle includes modules from dev, test or server',
);
console.log(`${new Set(sourcePaths).size} modules, none from dev, test or server`);

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const assetPaths = assets.map((asset) => asset.path);
  console.log(
    `${platform}: ${formatTotalSize([bundle, ...assetPaths])}, of which assets ${formatTotalSize(assetPaths)}`,
  );
}
