import mime from 'mime';

export function mimeTypeOf(name: string): string {
  return mime.getType(name) ?? 'application/octet-stream';
}

export function lastPart(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** With its dot, or empty if the name has none that is safe in a path. */
export function extensionOf(name: string): string {
  return /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';
}

export function toBytes(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

/** Whether the galleries of both Android and iOS take this type. */
export function isGalleryType(mimeType: string): boolean {
  return /^(image\/(jpeg|png|gif|webp|hei[cf])|video\/(mp4|quicktime))$/.test(mimeType);
}
