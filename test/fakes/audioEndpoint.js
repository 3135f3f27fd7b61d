// The audio endpoint and the network between it and the phone. createFakePhone (phone.js) is its only user.

import { createMp3Bytes } from './mp3Bytes.js';

// OkHttp and URLSession give up on a silent connection after these times.
export const NATIVE_TIMEOUT_MS = { android: 10_000, ios: 60_000 };
const LOGIN_PAGE = Uint8Array.from('<!doctype html><title>Wi-Fi login</title>', (text) => text.charCodeAt(0));

const getFirstHalf = (body) => body.subarray(0, Math.floor(body.length / 2));

// `error` rejects the download. `isSilent` sends nothing; `isUnstoppable` also ignores every cancellation.
const RESPONSES = {
  offline: () => ({ error: 'The network is unreachable.' }),
  notFound: () => ({ status: 404, body: LOGIN_PAGE }),
  serverError: () => ({ status: 500, body: LOGIN_PAGE }),
  noContent: () => ({ status: 204, body: new Uint8Array() }),
  partialContent: (body) => ({ status: 206, body: getFirstHalf(body) }),
  droppedConnection: (body) => ({ status: 200, body: getFirstHalf(body), error: 'Connection reset.' }),
  loginPage: () => ({ status: 200, body: LOGIN_PAGE }),
  truncated: (body) => ({ status: 200, body: getFirstHalf(body) }),
  emptyBody: () => ({ status: 200, body: new Uint8Array() }),
  slow: (body) => ({ status: 200, body, transferMs: 20_000 }),
  silent: () => ({ isSilent: true }),
  neverSettles: () => ({ isSilent: true, isUnstoppable: true }),
};

export const NETWORK_FAULTS = Object.keys(RESPONSES);

export function createAudioEndpoint({ platform, getClipDurationMs }) {
  const network = { fault: null, faultByVerseId: {}, latencyMs: 50, bitsPerSecond: 10_000_000 };
  const requests = [];
  const bodyByDurationMs = new Map();

  function getClipBody(clip) {
    const durationMs = getClipDurationMs(clip);
    if (!bodyByDurationMs.has(durationMs)) bodyByDurationMs.set(durationMs, createMp3Bytes({ durationMs }));
    return bodyByDurationMs.get(durationMs);
  }

  function createResponse(clip) {
    const fault = network.faultByVerseId[clip.verseId] ?? network.fault;
    return fault ? RESPONSES[fault](getClipBody(clip)) : { status: 200, body: getClipBody(clip) };
  }

  function startRequest(timers, url, { onHeaders, onComplete, onError }) {
    const [, voice, verseId] = /\/audio\/(\w+)\/([\d.]+)\.mp3$/.exec(url);
    const request = { verseId, voice, url, startedAt: Date.now(), isOpen: true };
    const response = createResponse(request);
    const timerIds = [];
    requests.push(request);

    function close(error) {
      if (!request.isOpen) return;
      request.isOpen = false;
      timerIds.forEach(timers.clearTimeout);
      if (response.isUnstoppable) return;
      if (error) onError(new Error(error));
      else onComplete(response);
    }

    const schedule = (callback, delayMs) => timerIds.push(timers.setTimeout(callback, delayMs));
    const scheduleNativeTimeout = () => schedule(() => close('Timed out.'), NATIVE_TIMEOUT_MS[platform]);

    // A connection that is lost in mid-transfer takes the download with it.
    function finishTransfer() {
      if (network.fault === 'silent') scheduleNativeTimeout();
      else close(network.fault === 'offline' ? 'Connection lost.' : response.error);
    }

    if (!response.isSilent) {
      const { body = [], transferMs = (body.length * 8000) / network.bitsPerSecond } = response;
      if (response.status < 300) schedule(onHeaders, network.latencyMs);
      schedule(finishTransfer, network.latencyMs + Math.ceil(transferMs));
    } else if (!response.isUnstoppable) {
      scheduleNativeTimeout();
    }
    return () => close('The operation was aborted.');
  }

  return { network, requests, startRequest, getClipBody };
}
