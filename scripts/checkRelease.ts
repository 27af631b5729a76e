// Stops a release build that lacks an input. Gradle and Xcode run it from the project root, with the platform's name.
import { loadProjectEnv } from '@expo/env';
import assert from 'node:assert/strict';
import { findReleaseErrors } from './releaseInputs';

const platform = process.argv[2];
assert(platform === 'android' || platform === 'ios', 'Usage: npx tsx scripts/checkRelease.ts android|ios');

// The same .env files that the bundler reads for a release.
loadProjectEnv(process.cwd(), { mode: 'production', silent: true });

const errors = findReleaseErrors(process.cwd(), platform, process.env);
// Xcode lists the lines that start with "error:".
errors.forEach((error) => console.error(`error: ${error}`));
process.exitCode = errors.length > 0 ? 1 : 0;
