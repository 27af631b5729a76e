// The server's entry point.
import { createAssistantEndpoint } from './assistant/endpoint';
import { GUIDE_TOPICS } from './assistant/guide';
import { createCorpus } from './assistant/corpus';
import { parseSettings } from './settings';
import { startServer } from './startServer';
import { createTranscribeEndpoint } from './transcribe/endpoint';

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  const transcribe = await createTranscribeEndpoint(process.env);
  const assistant = createAssistantEndpoint(settings, createCorpus(GUIDE_TOPICS));
  const server = await startServer(settings, { assistant, transcribe });
  console.log(`Zulfa server listening on ${server.url}`);
  if (!transcribe.isAvailable) console.log('No speech model is loaded, so /transcribe responds with 503.');

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
