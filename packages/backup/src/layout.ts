import * as v from 'valibot';
import type { ByteSource } from './chunks';
import { ByteCount, padded } from './text';

/** Raised when an earlier release could no longer restore a backup. */
export const FORMAT = 1;

/** The first entry. Its first field is `format`, in every release. */
export const MANIFEST = 'backup.json';
/** The vault's key under the vault's password, in a backup that holds the vault. */
export const VAULT_KEY = 'vault-key.json';
export const RECORDS = 'records/';
export const FILES = 'files/';
export const VAULT_FOLDER = 'vault';
/** The last entry: a line of `IndexSchema`, and a last tar block of `FooterSchema`. */
export const INDEX = 'index.jsonl';

export const TAR_BLOCK = 512;
/** Of the manifest and the vault's key. */
export const LARGEST_JSON = 2 ** 16;
/** Room for the names of about half a million entries. */
export const LARGEST_INDEX = 64 * 2 ** 20;

/** One file inside a backup. */
export interface Entry extends ByteSource {
  name: string;
}

export const IndexSchema = v.object({
  /** Name, offset of its bytes in the tar, and size. */
  entries: v.array(v.tuple([v.string(), ByteCount, ByteCount])),
  /** SHA-256 of each chunk of the tar, as far as the footer's `end`. */
  chunks: v.array(v.string()),
});

export const FooterSchema = v.object({
  /** Where the bytes of the last indexed entry end. */
  end: ByteCount,
  /** Of the tar from there to the footer. */
  sha256: v.string(),
});

export const footerOf = (footer: v.InferOutput<typeof FooterSchema>): Uint8Array =>
  padded(`\n${JSON.stringify(footer)}`, TAR_BLOCK);
