import { ObservableValue } from '@toolkit/link/observable';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, counted } from '@/core/numbers/format';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { backToTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { Across } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { space, useColors } from '@/ui/theme';
import { ToolScreen } from '@/widgets/ToolScreen';
import { changeRecord } from '../parts/changeRecord';
import { RecordScreen } from '../parts/RecordScreen';
import { PLAIN_GRID, surveys, type Place, type Survey, type Wall } from '../survey/survey.records';
import { FigureView } from './FigureView';
import { GRID_CELLS, sketchFigure } from './planFigure';

/** A wall's ends snap to half a cell, so that walls meet and run straight. */
const SNAPS = 2 * GRID_CELLS;

function Sketch({ survey: { id, plan = PLAIN_GRID } }: { survey: Survey }): ReactElement {
  const colors = useColors();
  const [side, setSide] = useState(0);
  // Not React's state, since a quick stroke can end before its start has been drawn.
  const [stroke] = useState(() => new ObservableValue<Wall | null>(null));
  const drawn = useObserved(stroke);
  const snap = (at: number): number => Math.round(clamp(at / side, 0, 1) * SNAPS) / SNAPS;
  const placeOf = ({ x, y }: Place): Place => ({ x: snap(x), y: snap(y) });
  const changeWalls = (change: (walls: Wall[]) => Wall[]): Promise<void> =>
    changeRecord(surveys, id, ({ plan: stored = PLAIN_GRID }) => ({
      plan: { ...stored, walls: change(stored.walls) },
    }));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((touch) => stroke.set([placeOf(touch), placeOf(touch)]))
    .onUpdate((touch) => stroke.set([stroke.get()?.[0] ?? placeOf(touch), placeOf(touch)]))
    .onFinalize((touch, done) => {
      const [from, to] = [stroke.get()?.[0], placeOf(touch)];
      stroke.set(null);
      if (done && from && (from.x !== to.x || from.y !== to.y))
        attempt(() => changeWalls((walls) => [...walls, [from, to]]));
    });

  const walls = drawn ? [...plan.walls, drawn] : plan.walls;
  return (
    <ToolScreen
      title="Sketch"
      scroll={false}
      footer={
        <Across>
          <Button
            grow
            repeats
            icon="arrow-undo"
            label="Undo"
            disabled={plan.walls.length === 0}
            onPress={() => changeWalls((all) => all.slice(0, -1))}
          />
          <Button
            grow
            kind="primary"
            icon="checkmark"
            label="Done"
            onPress={() => backToTool('light-meter', { view: 'survey', item: id })}
          />
        </Across>
      }
    >
      <Hint icon="pencil-outline">Drag to draw each wall. The map does not cross a wall.</Hint>
      <View
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) => setSide(Math.min(layout.width, layout.height))}
      >
        <GestureDetector gesture={drag}>
          <View
            accessible
            role="img"
            aria-label={`Sketch with ${counted(plan.walls.length, 'wall')}`}
            style={{ width: side, height: side, backgroundColor: colors.card }}
          >
            <FigureView figure={sketchFigure({ ...PLAIN_GRID, walls }, colors)} ink={colors.main} />
          </View>
        </GestureDetector>
      </View>
    </ToolScreen>
  );
}

export default function SketchScreen({ item }: ToolScreenProps): ReactElement {
  return (
    <RecordScreen set={surveys} noun="Survey" id={item}>
      {(survey) => <Sketch survey={survey} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  // The margin keeps a drag clear of the system's swipe back.
  room: { flex: 1, marginHorizontal: space.md, alignItems: 'center', justifyContent: 'center' },
});
