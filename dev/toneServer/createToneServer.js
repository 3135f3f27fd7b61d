import { setTimeout as sleep } from 'node:timers/promises';

import cors from '@fastify/cors';
import Fastify from 'fastify';

import { isVerseId } from '../../src/data/verseIds.js';
import { VOICES } from '../../src/data/voices.js';
import { encodeTone } from './encodeTone.js';
import { getToneFrequency } from './toneFrequency.js';

const SWITCHES_SCHEMA = {
  type: 'object',
  propertyNames: { enum: ['delayMs', 'failure', 'durationMs'] },
  properties: {
    delayMs: { type: 'integer', minimum: 0, maximum: 600_000 },
    failure: { enum: [null, 'notFound', 'dropConnection'] },
    durationMs: { type: 'integer', minimum: 100, maximum: 120_000 },
  },
};

/**
 * Returns a Fastify instance that stands in for the audio endpoint, with a tone for every verse.
 * `PUT /switches` changes the switches named in its JSON body and keeps the others.
 */
export function createToneServer({ durationMs = 4000 } = {}) {
  const switches = { delayMs: 0, failure: null, durationMs };
  // A delayed response must not hold up `close`.
  const server = Fastify({ forceCloseConnections: true });
  server.register(cors, { methods: ['GET', 'HEAD', 'PUT'] });

  server.get('/switches', async () => switches);
  server.put('/switches', { schema: { body: SWITCHES_SCHEMA } }, async ({ body }) =>
    Object.assign(switches, body),
  );
  server.get('/audio/:voice/:fileName', (request, reply) => sendTone(request.params, { ...switches }, reply));
  return server;
}

async function sendTone({ voice, fileName }, { delayMs, failure, durationMs }, reply) {
  await sleep(delayMs, undefined, { ref: false });

  const verseId = fileName.slice(0, -'.mp3'.length);
  const isKnownClip = VOICES.includes(voice) && isVerseId(verseId) && fileName.endsWith('.mp3');
  if (!isKnownClip || failure === 'notFound') return reply.callNotFound();

  const clip = await encodeTone({ frequency: getToneFrequency(voice, verseId), durationMs });
  // A cached response would hide a changed switch from a browser.
  reply.type('audio/mpeg').header('cache-control', 'no-store');
  return failure === 'dropConnection' ? sendHalfAndDisconnect(clip, reply) : reply.send(clip);
}

function sendHalfAndDisconnect(clip, reply) {
  reply.hijack();
  reply.raw.writeHead(200, { ...reply.getHeaders(), 'content-length': clip.length });
  reply.raw.write(clip.subarray(0, clip.length / 2), () => reply.raw.destroy());
}
