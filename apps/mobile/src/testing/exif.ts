import type { ExposureSettings } from '@/core/images/exposureTags';

const short = (value: number) => [value >> 8, value & 0xff];
const long = (value: number) => [...short(value >>> 16), ...short(value & 0xffff)];
const entry = (tag: number, type: number, value: number[]) => [
  ...[tag, type].flatMap(short),
  ...long(1),
  ...value,
];
const directory = (...entries: number[][]) => [
  ...short(entries.length),
  ...entries.flat(),
  ...long(0),
];
const rational = (value: number) => [Math.round(value * 1e6), 1e6].flatMap(long);

/** The JPEG with a big-endian EXIF segment, as a camera writes one. */
export function withExposureTags(jpeg: Uint8Array, { iso, seconds, aperture }: ExposureSettings) {
  const segment = [
    ...[...'Exif\0\0MM\0*'].map((letter) => letter.charCodeAt(0)),
    ...long(8),
    ...directory(entry(0x8769, 4, long(26))),
    ...directory(
      entry(0x829a, 5, long(68)),
      entry(0x829d, 5, long(76)),
      entry(0x8827, 3, [iso, 0].flatMap(short)),
    ),
    ...[seconds, aperture].flatMap(rational),
  ];
  const opening = [0xffd8, 0xffe1, segment.length + 2].flatMap(short);
  return Uint8Array.from([...opening, ...segment, ...jpeg.subarray(2)]);
}
