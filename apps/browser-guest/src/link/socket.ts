import type { ClientSocket } from '@toolkit/link/pageLink';

export async function openSocket(target: string): Promise<ClientSocket> {
  const webSocket = new WebSocket(`ws://${location.host}${target}`);
  const listening = new AbortController();
  const { signal } = listening;
  const socket: ClientSocket = {
    onOpen() {},
    onMessage() {},
    onBytes() {},
    onClose() {},
    // The browser keeps its own limits on frames.
    trust() {},
    send: (data) => signal.aborted || webSocket.send(data as string | Uint8Array<ArrayBuffer>),
    // On a dead network, the browser's own close event would come minutes later.
    close() {
      if (signal.aborted) return;
      listening.abort();
      webSocket.close();
      socket.onClose();
    },
  };

  function receive({ data }: MessageEvent<string | ArrayBuffer>): void {
    const message = typeof data === 'string' ? data : new Uint8Array(data);
    socket.onBytes(message.length);
    socket.onMessage(message);
  }

  webSocket.binaryType = 'arraybuffer';
  webSocket.addEventListener('open', () => socket.onOpen(), { signal });
  webSocket.addEventListener('message', receive, { signal });
  webSocket.addEventListener('close', () => socket.close(), { signal });
  return socket;
}
