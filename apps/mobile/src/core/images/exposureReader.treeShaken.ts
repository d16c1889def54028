// `metro/treeShaking.js` leaves the library's other tags, and its XML parser, out of the app.
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import {
  ApertureValue,
  ExposureTime,
  FNumber,
  ISOSpeedRatings,
  ShutterSpeedValue,
} from 'exifreader/tags/exif';

export const exposureReader = createReader({
  formats: [jpeg, heic, avif, png, webp, tiff],
  tags: [ExposureTime, FNumber, ISOSpeedRatings, ShutterSpeedValue, ApertureValue],
});
