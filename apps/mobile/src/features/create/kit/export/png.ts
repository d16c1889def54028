import type { Bytes } from '@/device/files/types';
import { svgToPng } from '@/device/raster';
import { pixelsFor } from '@/device/raster/limits';
import { pointsOf, type Scene } from './scene';
import { svgOf } from './svg';

export function pngOf(scene: Scene, scale: number): Promise<Bytes> {
  const { width, height } = pixelsFor(pointsOf(scene.frame), scale);
  return svgToPng({ svg: svgOf(scene, { width, height }), width, height });
}
