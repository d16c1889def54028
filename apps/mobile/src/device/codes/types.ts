export interface Code {
  text: string;
  /** As people write it, such as "QR" or "EAN-13". */
  format: string;
}

export interface FoundCode extends Code {
  /** From the picture's middle to the code's, in pixels. */
  offset: { x: number; y: number };
}
