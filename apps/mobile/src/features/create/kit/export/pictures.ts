import { files } from '@/device/files';
import type { Bytes } from '@/device/files/types';
import { svgToPng } from '@/device/raster';
import { pixelsFor } from '@/device/raster/limits';
import type { Box } from '../ink/geometry';
import { folderOf } from '../sketch/drawings.records';
import type { Content } from '../sketch/Sketch';
import { inkScene, onPaper, pointsOf, type Scene } from './scene';
import { svgOf } from './svg';

/** A drawing on its paper, with its photo read in. */
export async function sceneOf(id: string, { marks, setup }: Content, frame: Box): Promise<Scene> {
  const { paper, photo } = setup;
  const backdrop = photo && {
    box: photo.box,
    jpeg: await files.read(`${folderOf(id)}/${photo.file}`),
  };
  return onPaper(inkScene(frame, marks, paper), paper, backdrop ?? undefined);
}

export function pngOf(scene: Scene, scale: number): Promise<Bytes> {
  const { width, height } = pixelsFor(pointsOf(scene.frame), scale);
  return svgToPng({ svg: svgOf(scene, { width, height }), width, height });
}
