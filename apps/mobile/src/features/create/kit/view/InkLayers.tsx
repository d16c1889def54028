import { Fragment, type ReactElement } from 'react';
import { ClipPath, Defs, Path } from 'react-native-svg';
import { inView, OVERSCAN, type Camera } from '../editor/camera';
import { batchesOf, inkPaths, type Batch } from '../ink/batches';
import { boxAround, overlap } from '../ink/geometry';
import { HIGHLIGHT_OPACITY, type Mark } from '../ink/mark';
import { inkOn, type Paper } from '../sketch/paper';
import { Layer } from './Layer';

export interface Surroundings {
  camera: Camera;
  paper: Paper;
}

export function MarkPaths({
  marks,
  paper,
}: {
  marks: readonly Mark[];
  paper: Paper;
}): ReactElement {
  return (
    <>
      {inkPaths(marks).map(({ d, color, highlight, clip }, index) => (
        <Fragment key={clip?.id ?? index}>
          {clip && (
            <Defs>
              <ClipPath id={clip.id}>
                <Path d={clip.d} />
              </ClipPath>
            </Defs>
          )}
          <Path
            d={d}
            fill={inkOn(paper, color)}
            fillOpacity={highlight ? HIGHLIGHT_OPACITY : 1}
            clipPath={clip && `url(#${clip.id})`}
          />
        </Fragment>
      ))}
    </>
  );
}

function Batches({ batches, camera, paper }: Surroundings & { batches: Batch[] }): ReactElement {
  const view = inView(camera, OVERSCAN);
  const seen = batches.filter(({ box }) => overlap(view, box));
  return (
    <Layer camera={camera} box={boxAround(seen)}>
      {seen.map(({ key, marks }) => (
        <MarkPaths key={key} marks={marks} paper={paper} />
      ))}
    </Layer>
  );
}

/** The newest batch has a layer to itself, so that a stroke or an undo redraws only that. */
export function DryInk({
  marks,
  ...rest
}: Surroundings & { marks: readonly Mark[] }): ReactElement {
  const batches = batchesOf(marks);
  return (
    <>
      <Batches batches={batches.slice(0, -1)} {...rest} />
      <Batches batches={batches.slice(-1)} {...rest} />
    </>
  );
}
