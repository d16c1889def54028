import { useMemo, type ReactElement } from 'react';
import type { Bytes } from '@/device/files/types';
import { images } from '@/device/images';
import type { Camera } from '../editor/camera';
import type { Box } from '../ink/geometry';
import { PlacedImage } from './Layer';

export interface JpegProps {
  bytes: Bytes;
  box: Box;
  camera: Camera;
  testID: string;
}

export function PlacedJpeg({ bytes, ...rest }: JpegProps): ReactElement {
  const uri = useMemo(() => images.jpegUri(bytes), [bytes]);
  return <PlacedImage uri={uri} {...rest} />;
}
