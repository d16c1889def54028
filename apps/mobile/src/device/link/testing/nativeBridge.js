// In the test bundle, React Native and Expo's core are whatever the context was given.
module.exports = globalThis.nativeBridge;
