// The `buffer` that react-native-tcp-socket gets. It only turns bytes into base64 and back, which
// the real package does in JavaScript, at about 400 ms a MiB in Hermes.
const { fromByteArray, toByteArray } = require('react-native-quick-base64');

exports.Buffer = {
  isBuffer: () => false,
  from: (data) =>
    typeof data === 'string'
      ? toByteArray(data)
      : { byteLength: data.byteLength, toString: () => fromByteArray(data) },
};
