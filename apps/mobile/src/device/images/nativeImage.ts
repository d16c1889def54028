import type { Image, RawPixelData } from 'react-native-nitro-image';
import type { Pixels } from '@/core/images/pixels';

function asRgba({ buffer, width, height, pixelFormat }: RawPixelData): Pixels {
  const data = new Uint8Array(buffer);
  if (pixelFormat.length !== 4) throw new Error(`Frames in ${pixelFormat} cannot be read.`);
  if (pixelFormat !== 'RGBA') {
    const red = pixelFormat.indexOf('R');
    const green = pixelFormat.indexOf('G');
    const blue = pixelFormat.indexOf('B');
    for (let at = 0; at < data.length; at += 4) {
      const r = data[at + red]!;
      const g = data[at + green]!;
      data[at + 2] = data[at + blue]!;
      data[at + 1] = g;
      data[at] = r;
      data[at + 3] = 255;
    }
  }
  return { data, width, height };
}

export async function pixelsOf(image: Image): Promise<Pixels> {
  return asRgba(await image.toRawPixelDataAsync());
}
