import { fromByteArray } from 'base64-js';
import type { Size } from '@/core/images/pixels';
import { escapeMarkup } from '@/core/markup';
import type { InkPath } from '../ink/batches';
import { sizeOf, type Box } from '../ink/geometry';
import { HIGHLIGHT_OPACITY } from '../ink/mark';
import { TEXT_FONT, type TextLine } from '../ink/text';
import { rulingPath } from '../sketch/paper';
import { pointsOf, type Picture, type Scene } from './scene';

function covering(box: Box): string {
  const { width, height } = sizeOf(box);
  return `x="${box.left}" y="${box.top}" width="${width}" height="${height}"`;
}

function inked({ d, color, highlight, clip }: InkPath): string {
  const path = `<path fill="${color}"${highlight ? ` fill-opacity="${HIGHLIGHT_OPACITY}"` : ''} d="${d}"/>`;
  if (!clip) return path;
  return `<clipPath id="${clip.id}"><path d="${clip.d}"/></clipPath><g clip-path="url(#${clip.id})">${path}</g>`;
}

function pictured({ bytes, type, box }: Picture): string {
  return `<image ${covering(box)} preserveAspectRatio="none" xlink:href="data:${type};base64,${fromByteArray(bytes)}"/>`;
}

/** Scaled from an ordinary size, since viewers limit a font's. */
function written({ text, x, y, size, color }: TextLine): string {
  return `<text transform="translate(${x} ${y}) scale(${size / 16})" style="unicode-bidi:plaintext" font-size="16" font-family="${TEXT_FONT}" fill="${color}">${escapeMarkup(text.replace(/\p{Cc}/gu, ''))}</text>`;
}

export function svgOf(scene: Scene, size: Size = pointsOf(scene.frame)): string {
  const { frame, ground, ruling, pictures = [], paths = [], lines = [] } = scene;
  const { width, height } = sizeOf(frame);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${size.width}" height="${size.height}" viewBox="${frame.left} ${frame.top} ${width} ${height}" preserveAspectRatio="xMidYMid slice">`,
    ground && `<rect ${covering(frame)} fill="${ground}"/>`,
    ruling &&
      `<path d="${rulingPath(ruling)}" fill="none" stroke="${ruling.color}" stroke-width="${ruling.width}" stroke-linecap="round"/>`,
    ...pictures.map(pictured),
    ...paths.map(inked),
    ...lines.map(written),
    '</svg>\n',
  ]
    .filter(Boolean)
    .join('\n');
}
