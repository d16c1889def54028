/** pdf-lib takes its keys from Web Crypto, which Hermes lacks. */
export async function ensureRandomValues(): Promise<void> {
  if ('crypto' in globalThis) return;
  const { getRandomValues } = await import('expo-crypto');
  Object.assign(globalThis, { crypto: { getRandomValues } });
}
