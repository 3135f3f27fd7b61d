import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs `npm run server`'s entry on a free loopback port, from the repository root. `address` resolves once it
 * listens, or to null if it exits first. `result` resolves to `{ exitCode, output }`.
 */
export function spawnAudioServer(environment) {
  const child = spawn(process.execPath, ['server/start.js'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }

  const address = new Promise((resolve) => {
    child.stdout.on('data', () => {
      const match = output.match(/Listening on (\S+)\n/);
      if (match) resolve(match[1]);
    });
    child.on('close', () => resolve(null));
  });
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return result;
  }
  return { address, result, stop };
}
