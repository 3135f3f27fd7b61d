const GRACE_PERIOD_MS = 5000;

/** Stops a Fastify instance. Downloads in progress may finish, but a stalled client cannot block the exit. */
export async function closeServer(server) {
  const timeout = setTimeout(() => server.server.closeAllConnections(), GRACE_PERIOD_MS);
  await server.close();
  clearTimeout(timeout);
}
