/**
 * What a page and `phone-toolkit serve` say to each other. A page cannot open a TCP port, so each
 * socket, listener, advert and search is one WebSocket to `/socket-proxy/`, and ends with it.
 */
import * as v from 'valibot';

export const PROXY_PATH = '/socket-proxy/';

const port = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(65535));
const text = v.pipe(v.string(), v.maxLength(240));
const advert = v.object({ id: text, name: text, tags: text, port, addresses: v.array(text) });

/** The reply to `GET /socket-proxy/info`, which only a page of the same origin can read. */
export const proxyInfo = v.object({ token: v.string(), addresses: v.array(v.string()) });

/** Sent as JSON in the WebSocket's query, beside the token. */
export const proxyRequest = v.variant('service', [
  v.object({ service: v.literal('listen'), port }),
  v.object({ service: v.literal('accept'), socketId: text }),
  v.object({ service: v.literal('dial'), address: text, port }),
  v.object({ service: v.literal('advertise'), advert }),
  v.object({ service: v.literal('browse') }),
]);

/** The socket proxy's text messages. Binary ones are a socket's bytes. */
export const proxyNotice = v.variant('notice', [
  v.object({ notice: v.literal('listening'), port }),
  v.object({ notice: v.literal('incoming'), socketId: text }),
  v.object({ notice: v.literal('connected') }),
  v.object({
    notice: v.literal('hosts'),
    hosts: v.array(advert),
  }),
]);

export type ProxyRequest = v.InferOutput<typeof proxyRequest>;
export type ProxyNotice = v.InferOutput<typeof proxyNotice>;
