const isDomComponent = ({ output }) => output.some(({ data }) => data.expoDomComponentReference);

/**
 * Every checkout on a machine shares Metro's cache. A DOM component's code holds a hash of its
 * absolute path, so it is left out, and transformed afresh each time.
 */
exports.portableCache = (store) => ({
  get: (key) => store.get(key),
  set: async (key, result) => (isDomComponent(result) ? undefined : store.set(key, result)),
  clear: () => store.clear(),
});
