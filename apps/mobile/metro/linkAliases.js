const { shimFor } = require('@toolkit/link/shims');

const TCP_SOCKET = /[\\/]node_modules[\\/]react-native-tcp-socket[\\/]/;

/** Metro's resolution for a module that the link's libraries import, or undefined for any other. */
exports.resolveLinkAlias = ({ originModulePath }, name) => {
  const filePath =
    name === 'buffer' && TCP_SOCKET.test(originModulePath)
      ? require.resolve('./socketBuffer.js')
      : shimFor(originModulePath, name);
  return filePath && { type: 'sourceFile', filePath };
};
