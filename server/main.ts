// The server's entry point.
import { createAssistantEndpoint } from './assistant/endpoint';
import { GUIDE_TOPICS } from './assistant/guide';
import { createCorpus } from './assistant/corpus';
import { parseSettings } from './settings';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  const server = await startServer(settings, {
    assistant: createAssistantEndpoint(settings, createCorpus(GUIDE_TOPICS)),
  });
  console.log(`Zulfa server listening on ${server.url}`);

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
