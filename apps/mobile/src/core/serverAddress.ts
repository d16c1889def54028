const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;
/** Numbers, single names and `.local` names, for which a server rarely has a certificate. */
const LOCAL_HOST = /^([\d.]+|[^.]+|.+\.local)$/i;

/** The address with its scheme and without a closing slash, or null if the text is not one. */
export function parseServerAddress(text: string): string | null {
  const [, typedScheme, host, port = '', path = ''] = ADDRESS.exec(text.trim()) ?? [];
  if (!host || Number(port.slice(1)) > 65535) return null;
  const secure = port ? port === ':443' : !LOCAL_HOST.test(host);
  const scheme = typedScheme ?? (secure ? 'https' : 'http');
  return `${scheme}://${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
}

/** What is wrong with a typed address, if anything. An empty one stands for the build's. */
export function serverAddressProblem(text: string): string | undefined {
  return text.trim() === '' || parseServerAddress(text)
    ? undefined
    : 'Enter an address, such as 192.168.1.20:8790';
}

/** The user's choice, or else the build's. Null with neither. */
export function serverInUse(chosen: string): string | null {
  return parseServerAddress(chosen || (process.env.EXPO_PUBLIC_SPEED_TEST_URL ?? ''));
}
