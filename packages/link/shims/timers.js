// Engine.IO's server loads this before anything runs, so the one global it lacks is set here too.
globalThis.process ??= {};
globalThis.process.nextTick ??= (run) => void Promise.resolve().then(run);

// It calls Node's `refresh()` on its timers.
exports.setTimeout = (run, ms) => ({
  id: setTimeout(run, ms),
  refresh() {
    clearTimeout(this.id);
    this.id = setTimeout(run, ms);
  },
});

exports.clearTimeout = (timer) => clearTimeout(timer?.id);
