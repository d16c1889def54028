import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { counted } from '@/core/numbers/format';
import { files } from '@/device/files';
import { notifyError } from '@/ui/notices';
import { radius, useColors } from '@/ui/theme';
import { palettes } from '@/ui/theme/palette';
import type { ShownUnit } from '../../kit/shownUnit';
import { TapArea } from '../parts/TapArea';
import {
  picturePath,
  type Place,
  type Plan,
  type Survey,
  type SurveyPoint,
} from '../survey/survey.records';
import { FigureView } from './FigureView';
import { planFigure } from './planFigure';

interface Props {
  unit: ShownUnit;
  survey: Survey;
  plan: Plan;
  /** Where a point waits for its reading. */
  waiting?: Place;
  onTap: (place: Place, near?: SurveyPoint) => unknown;
}

/** Small, so that points can stand close together. Each also has its row in the list. */
const MARKER_REACH = 10;
const MOST_OF_SCREEN = 0.62;
const SPINNER = 28;

function PlanPicture({ path, shape }: { path: string; shape: number }): ReactElement | null {
  const [uri, setUri] = useState<string>();
  useEffect(() => void files.open(path).then((file) => setUri(file.uri()), notifyError), [path]);
  return uri ? (
    <Image aria-hidden source={{ uri }} style={{ width: '100%', aspectRatio: 1 / shape }} />
  ) : null;
}

export function PlanView({ unit, survey, plan, waiting, onTap }: Props): ReactElement {
  const { id, points, task } = survey;
  const themed = useColors();
  // A photographed plan is dark on white in either theme.
  const colors = plan.picture ? palettes.light : themed;
  const [width, setWidth] = useState(1);
  const height = width * plan.shape;
  const figure = useMemo(
    () => planFigure({ plan, points, task }, { unit, colors }),
    [plan, points, task, unit, colors],
  );
  const aspectRatio = figure.width / figure.height;
  const maxWidth = useWindowDimensions().height * MOST_OF_SCREEN * aspectRatio;

  function tap(x: number, y: number): unknown {
    const near = points.findLast(
      ({ place }) => place && Math.hypot(place.x * width - x, place.y * height - y) < MARKER_REACH,
    );
    return y <= height && onTap({ x: x / width, y: y / height }, near);
  }

  return (
    <View
      style={[styles.plan, { aspectRatio, maxWidth, backgroundColor: colors.card }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {plan.picture ? (
        <PlanPicture key={plan.picture} path={picturePath(id, plan.picture)} shape={plan.shape} />
      ) : null}
      <FigureView figure={figure} ink={colors.main} />
      {waiting && (
        <ActivityIndicator
          aria-hidden
          color={colors.onAccent}
          style={[
            styles.spinner,
            { left: waiting.x * width, top: waiting.y * height, backgroundColor: colors.accent },
          ]}
        />
      )}
      <TapArea
        label={`Plan with ${counted(points.filter(({ place }) => place).length, 'point')}`}
        onTap={tap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { width: '100%', alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
  spinner: {
    position: 'absolute',
    width: SPINNER,
    height: SPINNER,
    margin: -SPINNER / 2,
    borderRadius: SPINNER / 2,
  },
});
