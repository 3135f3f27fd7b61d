import path from 'node:path';

import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { VOICES } from '../src/data/voices.js';
import { assertDirectory, isClipPath, listClipVerseIds } from './audioDirectory.js';

/** Returns a Fastify instance that serves `audioDirectory/{voice}/{verseId}.mp3` below /audio/. */
export function createAudioServer({ audioDirectory }) {
  const root = path.resolve(audioDirectory);
  assertDirectory(root, 'AUDIO_DIRECTORY');

  // Fastify's logger stays off, because its request entries hold the client's address.
  const server = Fastify({ frameworkErrors: (_error, request, reply) => sendNotFound(request, reply) });
  server.setNotFoundHandler(sendNotFound);
  server.setErrorHandler(sendError);
  server.register(cors, {
    methods: ['GET', 'HEAD'],
    exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag'],
  });
  // A re-imported clip keeps its URL, so responses expire and are not marked immutable.
  server.register(fastifyStatic, { root, serve: false, index: false, maxAge: '1d' });

  server.get('/audio/*', (request, reply) => {
    const clipPath = request.params['*'];
    return isClipPath(clipPath) ? reply.sendFile(clipPath) : sendNotFound(request, reply);
  });
  server.get('/health', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    return { clipCounts: await countClips(root) };
  });
  return server;
}

async function countClips(audioDirectory) {
  const clipCounts = {};
  for (const voice of VOICES) {
    clipCounts[voice] = (await listClipVerseIds(audioDirectory, voice)).length;
  }
  return clipCounts;
}

function sendNotFound(_request, reply) {
  return reply.code(404).send({ error: 'Not Found' });
}

function sendError(error, request, reply) {
  if (error.statusCode < 500) return reply.send(error);

  // A file system error names a path on this machine, which belongs in the log and not in the response.
  console.error(`${request.method} ${request.url} failed: ${error.message}`);
  return reply.code(500).send({ error: 'Internal Server Error' });
}
