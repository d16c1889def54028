export interface Code {
  text: string;
  /** As people write it, such as "QR" or "EAN-13". */
  format: string;
}
