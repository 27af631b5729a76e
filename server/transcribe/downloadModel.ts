// `npm run model [-- MIRROR_URL]`: installs the default speech model. A mirror must serve the identical archive.
import { installModel, isModelInstalled, type ProgressListener } from './installModel';
import { DEFAULT_MODEL_ARCHIVE, DEFAULT_MODEL_DIRECTORY } from './modelFiles';

const PROGRESS_STEP_PERCENT = 5;

function createProgressPrinter(): ProgressListener {
  let previousLine = '';
  return (stage, fraction) => {
    const line = `${stage}: ${Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT}%`;
    if (line !== previousLine) console.log(line);
    previousLine = line;
  };
}

async function main(): Promise<void> {
  if (isModelInstalled(DEFAULT_MODEL_DIRECTORY)) {
    console.log(`The speech model is already installed in ${DEFAULT_MODEL_DIRECTORY}.`);
    return;
  }
  const archive = { ...DEFAULT_MODEL_ARCHIVE, url: process.argv[2] ?? DEFAULT_MODEL_ARCHIVE.url };
  console.log(`Fetching ${Math.round(archive.byteCount / 1e6)} MB from ${archive.url}`);
  await installModel(archive, DEFAULT_MODEL_DIRECTORY, createProgressPrinter());
  console.log(`Installed the speech model in ${DEFAULT_MODEL_DIRECTORY}. Restart the server to load it.`);
}

main().catch((error: Error) => {
  const cause = error.cause instanceof Error ? ` (${error.cause.message})` : '';
  console.error(`The speech model was not installed: ${error.message}${cause}`);
  process.exitCode = 1;
});
