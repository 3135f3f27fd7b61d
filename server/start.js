import { printCoverage } from './clipCoverage.js';
import { closeServer } from './closeServer.js';
import { createAudioServer } from './createAudioServer.js';
import { createListenError, readPort } from './port.js';
import { UsageError, runCommand } from './usageError.js';

async function startServer() {
  const audioDirectory = process.env.AUDIO_DIRECTORY;
  if (!audioDirectory) {
    throw new UsageError('Set AUDIO_DIRECTORY to the --output directory of "npm run audio:import".');
  }
  const host = process.env.HOST || '127.0.0.1';
  const port = readPort('PORT', 8787);

  const server = createAudioServer({ audioDirectory });
  await printCoverage(audioDirectory);
  const address = await server.listen({ host, port }).catch((error) => {
    throw createListenError(error, 'PORT', port);
  });

  process.on('SIGINT', () => closeServer(server));
  process.on('SIGTERM', () => closeServer(server));
  console.log(`Listening on ${address}`);
}

await runCommand(startServer);
