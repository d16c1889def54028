/** Resolves once no other copy of the app has its storage. A phone runs only one. */
export async function becomeSoleInstance(_onWaiting: () => void): Promise<void> {}
