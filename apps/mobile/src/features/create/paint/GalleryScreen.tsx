import type { ReactElement } from 'react';
import { Gallery } from '../kit/gallery/Gallery';

export default function GalleryScreen(): ReactElement {
  return <Gallery kind="paint" />;
}
