import { fromByteArray } from 'base64-js';
import type { Size } from '@/core/images/pixels';
import type { InkPath } from '../ink/batches';
import { sizeOf, type Box } from '../ink/geometry';
import { HIGHLIGHT_OPACITY } from '../ink/mark';
import { rulingPath } from '../sketch/paper';
import { pointsOf, type Scene } from './scene';

function covering(box: Box): string {
  const { width, height } = sizeOf(box);
  return `x="${box.left}" y="${box.top}" width="${width}" height="${height}"`;
}

function inked({ d, color, highlight, clip }: InkPath): string {
  const path = `<path fill="${color}"${highlight ? ` fill-opacity="${HIGHLIGHT_OPACITY}"` : ''} d="${d}"/>`;
  if (!clip) return path;
  return `<clipPath id="${clip.id}"><path d="${clip.d}"/></clipPath><g clip-path="url(#${clip.id})">${path}</g>`;
}

export function svgOf(scene: Scene, size: Size = pointsOf(scene.frame)): string {
  const { frame, ground, ruling, photo, paths } = scene;
  const { width, height } = sizeOf(frame);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${size.width}" height="${size.height}" viewBox="${frame.left} ${frame.top} ${width} ${height}" preserveAspectRatio="xMidYMid slice">`,
    ground && `<rect ${covering(frame)} fill="${ground}"/>`,
    ruling &&
      `<path d="${rulingPath(ruling)}" fill="none" stroke="${ruling.color}" stroke-width="${ruling.width}" stroke-linecap="round"/>`,
    photo &&
      `<image ${covering(photo.box)} preserveAspectRatio="none" xlink:href="data:image/jpeg;base64,${fromByteArray(photo.jpeg)}"/>`,
    ...paths.map(inked),
    '</svg>\n',
  ]
    .filter(Boolean)
    .join('\n');
}
