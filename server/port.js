import { UsageError } from './usageError.js';

const MAX_PORT = 65535;

/** Returns the port in the environment variable `variableName`, or `defaultPort` if it is unset or empty. */
export function readPort(variableName, defaultPort) {
  const value = process.env[variableName] || String(defaultPort);
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT) {
    throw new UsageError(`${variableName} must be an integer from 0 to ${MAX_PORT}, but is "${value}".`);
  }
  return Number(value);
}

/** Turns a failure to listen on `port`, which came from `variableName`, into a UsageError. */
export function createListenError(error, variableName, port) {
  return new UsageError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is already in use. Stop the program that uses it, or set ${variableName} to another port.`
      : `Cannot listen on port ${port}: ${error.message}`,
  );
}
