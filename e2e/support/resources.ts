import type { Page } from '@playwright/test';

/** Counts what a page holds open, by wrapping the browser's own functions. */
const COUNTER = `(() => {
  const open = { timers: new Set(), frames: new Set(), watches: new Set(), sensors: new Set() };
  const made = { tracks: [], wakeLocks: [], contexts: [], listeners: [] };
  const wrap = (owner, name, around) => {
    const original = owner[name];
    owner[name] = function (...args) { return around.call(this, (...given) => original.apply(this, given), ...args); };
  };
  const once = (set) => (call, run, ...rest) => {
    const id = call((...args) => (set.delete(id), run(...args)), ...rest);
    return set.add(id), id;
  };
  const adding = (set) => (call, ...args) => { const id = call(...args); return set.add(id), id; };
  const removing = (set) => (call, id) => (set.delete(id), call(id));
  wrap(window, 'setTimeout', once(open.timers));
  wrap(window, 'setInterval', adding(open.timers));
  wrap(window, 'clearTimeout', removing(open.timers));
  wrap(window, 'clearInterval', removing(open.timers));
  wrap(window, 'requestAnimationFrame', once(open.frames));
  wrap(window, 'cancelAnimationFrame', removing(open.frames));
  wrap(Geolocation.prototype, 'watchPosition', adding(open.watches));
  wrap(Geolocation.prototype, 'clearWatch', removing(open.watches));
  wrap(Sensor.prototype, 'start', function (call) { open.sensors.add(this); call(); });
  wrap(Sensor.prototype, 'stop', function (call) { open.sensors.delete(this); call(); });
  wrap(MediaDevices.prototype, 'getUserMedia', async (call, wish) => {
    const stream = await call(wish);
    return made.tracks.push(...stream.getTracks()), stream;
  });
  wrap(WakeLock.prototype, 'request', async (call, kind) => {
    const lock = await call(kind);
    return made.wakeLocks.push(lock), lock;
  });
  window.AudioContext = class extends AudioContext {
    constructor(...args) { super(...args); made.contexts.push(this); }
  };
  const lasting = (target) => [undefined, window, document, navigator.mediaDevices, window.speechSynthesis, screen.orientation].includes(target);
  const others = (type, run) => made.listeners.filter((each) => each.type !== type || each.run !== run);
  wrap(EventTarget.prototype, 'addEventListener', function (call, type, run, options) {
    if (lasting(this) && !options?.once) made.listeners = [...others(type, run), { type, run, signal: options?.signal }];
    call(type, run, options);
  });
  wrap(EventTarget.prototype, 'removeEventListener', function (call, type, run, options) {
    if (lasting(this)) made.listeners = others(type, run);
    call(type, run, options);
  });
  window.heldResources = () => ({
    ...Object.fromEntries(Object.entries(open).map(([name, set]) => [name, set.size])),
    tracks: made.tracks.filter((track) => track.readyState === 'live').length,
    wakeLocks: made.wakeLocks.filter((lock) => !lock.released).length,
    runningAudio: made.contexts.filter((context) => context.state === 'running').length,
    listeners: made.listeners.filter(({ signal }) => !signal?.aborted).length,
  });
})()`;

/** Call it before `goto`. */
export async function countResources(page: Page) {
  await page.addInitScript(COUNTER);
  return () => page.evaluate<Record<string, number>>('heldResources()');
}
