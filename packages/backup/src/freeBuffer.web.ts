/** A buffer goes with the unread message that carries it. `buffer.transfer` only hides it from the collector. */
export function freeBuffer(buffer: ArrayBuffer): void {
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, [buffer]);
  port1.close();
  port2.close();
}
