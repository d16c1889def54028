interface Base64 {
  fromByteArray: (bytes: Uint8Array) => string;
  toByteArray: (text: string) => Uint8Array;
}

/** Only text crosses between the app and a web view, so bytes go as base64. */
export function pack(value: unknown, base64: Base64): string {
  return JSON.stringify(value, (_key, part: unknown) =>
    part instanceof Uint8Array ? { $bytes: base64.fromByteArray(part) } : part,
  );
}

export function unpack(text: string, base64: Base64): unknown {
  return JSON.parse(text, (_key, part: { $bytes?: unknown } | null) =>
    typeof part?.$bytes === 'string' ? base64.toByteArray(part.$bytes) : part,
  );
}
