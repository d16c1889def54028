/** The port tells the two devices of one computer apart. */
export function systemDeviceName(): string {
  return `Browser ${window.location.port}`;
}
