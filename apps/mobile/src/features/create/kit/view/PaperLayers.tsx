import { useEffect, useState, type ReactElement } from 'react';
import { Image, type ImageStyle } from 'react-native';
import { Path } from 'react-native-svg';
import { files } from '@/device/files';
import { attempt } from '@/ui/notices';
import { inView, OVERSCAN, type Camera } from '../editor/camera';
import type { Box } from '../ink/geometry';
import { rulingOf, rulingPath, type Paper } from '../sketch/paper';
import { Layer, placed } from './Layer';

export function Ruled({ camera, paper }: { camera: Camera; paper: Paper }): ReactElement | null {
  const box = inView(camera, OVERSCAN);
  const ruling = rulingOf(paper, box, camera.zoom);
  if (!ruling) return null;
  return (
    <Layer camera={camera} box={box}>
      <Path
        d={rulingPath(ruling)}
        stroke={ruling.color}
        strokeWidth={ruling.width}
        strokeLinecap="round"
        fill="none"
      />
    </Layer>
  );
}

interface PhotoProps {
  camera: Camera;
  path: string;
  box: Box;
}

export function Photo({ camera, path, box }: PhotoProps): ReactElement | null {
  const [uri, setUri] = useState<string>();
  useEffect(() => attempt(async () => setUri((await files.open(path)).uri())), [path]);
  if (!uri) return null;
  return (
    <Image
      testID="photo"
      source={{ uri }}
      resizeMode="stretch"
      resizeMethod="scale"
      style={placed(camera, box) as ImageStyle}
    />
  );
}
