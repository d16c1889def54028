export interface ExposureSettings {
  iso: number;
  seconds: number;
  /** The f-number. */
  aperture: number;
}

const ratioOf = (tag?: { value: [number, number] }): number =>
  tag ? tag.value[0] / tag.value[1] : NaN;

/** From a photo's EXIF. Null unless all three are there: a lens without contacts writes f/0. */
export async function readExposureTags(photo: Uint8Array): Promise<ExposureSettings | null> {
  const { exposureReader } = await import('./exposureReader.treeShaken');
  try {
    const { exif = {} } = await exposureReader.load(photo);
    const settings = {
      iso: [exif.ISOSpeedRatings?.value ?? NaN].flat()[0] ?? NaN,
      seconds: ratioOf(exif.ExposureTime) || 2 ** -ratioOf(exif.ShutterSpeedValue),
      aperture: exif.FNumber ? ratioOf(exif.FNumber) : 2 ** (ratioOf(exif.ApertureValue) / 2),
    };
    return Object.values(settings).every((value) => value > 0 && value < Infinity)
      ? settings
      : null;
  } catch {
    // It throws for a format that it does not know.
    return null;
  }
}
