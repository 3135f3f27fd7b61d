import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

import { printCoverage } from '../server/clipCoverage.js';
import { closeServer } from '../server/closeServer.js';
import { createAudioServer } from '../server/createAudioServer.js';
import { createListenError, readPort } from '../server/port.js';
import { runCommand } from '../server/usageError.js';
import { createToneServer } from './toneServer/createToneServer.js';

const require = createRequire(import.meta.url);
const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

async function startDevelopment() {
  const audioDirectory = process.env.AUDIO_DIRECTORY;
  const audioSource = audioDirectory ? 'recordings' : 'tones';
  const audioPort = readPort('AUDIO_PORT', 8787);
  const expoPort = readPort('EXPO_PORT', 8081);
  await assertPortIsFree('EXPO_PORT', expoPort);

  const audioServer = audioDirectory ? createAudioServer({ audioDirectory }) : createToneServer();
  // Every interface, so that a phone on the same network can reach it.
  await audioServer.listen({ host: '0.0.0.0', port: audioPort }).catch((error) => {
    throw createListenError(error, 'AUDIO_PORT', audioPort);
  });
  if (audioDirectory) await printCoverage(audioDirectory);
  console.log(`Audio (${audioSource}): http://localhost:${audioPort}/audio/male/1.1.mp3`);
  console.log(`Open the app in a browser: http://localhost:${expoPort}\n`);

  const expo = spawnExpo({ expoPort, audioPort, audioSource });
  process.on('SIGINT', () => expo.kill());
  process.on('SIGTERM', () => expo.kill());

  // In a terminal Expo reads Ctrl-C as a key and exits by itself, so its exit is what stops the audio server.
  const [exitCode] = await once(expo, 'exit');
  await closeServer(audioServer);
  process.exitCode = expo.killed ? 0 : (exitCode ?? 1);
}

// Expo would offer another port, or with no terminal skip its dev server, and the printed address would be wrong.
async function assertPortIsFree(variableName, port) {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch((error) => {
    throw createListenError(error, variableName, port);
  });
  await once(probe.close(), 'close');
}

function spawnExpo({ expoPort, audioPort, audioSource }) {
  // Metro needs Promise.withResolvers to reload a page. The polyfill can go with support for Node 20.
  const nodeArguments = ['--require', require.resolve('core-js/actual/promise/with-resolvers')];
  const expoArguments = ['start', DEV_PROJECT_DIRECTORY, '--port', String(expoPort)];

  return spawn(process.execPath, [...nodeArguments, require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      // Skips Expo's version look-ups, which need the internet.
      EXPO_OFFLINE: '1',
      // The project has no TypeScript, and this step fails on Node 20.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_DEV_AUDIO_PORT: String(audioPort),
      EXPO_PUBLIC_DEV_AUDIO_SOURCE: audioSource,
    },
  });
}

await runCommand(startDevelopment);
