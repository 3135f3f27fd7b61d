import fastifyStatic from '@fastify/static';
import { createToneServer } from '../../../dev/toneServer/createToneServer.js';
import { WEB_BUILD_DIRECTORY } from './webBuild.js';

/** Serves the web build from `audioServer`, a Fastify instance, on a free loopback port. */
export async function startAppServer(audioServer = createToneServer({ durationMs: 1500 })) {
  audioServer.register(fastifyStatic, { root: WEB_BUILD_DIRECTORY, decorateReply: false, wildcard: false });
  const url = await audioServer.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    /** Changes the tone server's `delayMs`, `failure` or `durationMs`. */
    setSwitches: (switches) => audioServer.inject({ method: 'PUT', url: '/switches', payload: switches }),
    close() {
      audioServer.server.closeAllConnections();
      return audioServer.close();
    },
  };
}
