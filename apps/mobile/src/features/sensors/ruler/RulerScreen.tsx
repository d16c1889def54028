import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '@/core/numbers/format';
import { report } from '@/device/report';
import { claimedDensity } from '@/device/screenDensity';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Across } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { GUTTER, TARGET, useColors } from '@/ui/theme';
import { useAwake } from '@/ui/hooks/useActive';
import { CalibrateButton } from '../kit/controls';
import { PortraitOnly } from '../kit/PortraitOnly';
import { offerCalibration, saveCalibration, useCalibration } from '../kit/useCalibration';
import { Guide } from './Guide';
import { Mark } from './Mark';
import { believedDensity, CARD_MM, densityFrom, MM_PER_INCH } from './scale';

/** Its factor is the screen's pixels an inch, which outlast a change of zoom as points do not. */
const SENSOR = 'screen';
const NOMINAL_DENSITY = Platform.OS === 'web' ? 96 : 160;

interface RuleProps {
  density: number;
  marks: [number, number];
  onChange: (marks: [number, number]) => void;
  /** The user moved a mark, as a change of the screen's size also may. */
  onMoved: () => void;
}

function Rule({ density, marks, onChange, onMoved }: RuleProps): ReactElement {
  const colors = useColors();
  const [span, setSpan] = useState(0);
  const [first, second] = marks;
  const shared = { span, pointsPerMm: density / MM_PER_INCH };
  const between = { top: Math.min(first, second), height: Math.abs(second - first) };

  function fit(height: number): void {
    setSpan(height);
    if (height > 0) onChange([Math.min(first, height), Math.min(second, height)]);
  }

  function move(next: [number, number]): void {
    onChange([clamp(next[0], 0, span), clamp(next[1], 0, span)]);
    onMoved();
  }

  return (
    <View style={[styles.rule, { backgroundColor: colors.card }]}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => fit(nativeEvent.layout.height)}>
        <View style={[styles.between, between, { backgroundColor: colors.accentWash }]} />
        <Guide unit="cm" pointsPerInch={density} span={span} />
        <Guide unit="in" pointsPerInch={density} span={span} />
        <Mark
          label="First mark"
          side="left"
          at={first}
          onMove={(at) => move([at, second])}
          {...shared}
        />
        <Mark
          label="Second mark"
          side="right"
          at={second}
          onMove={(at) => move([first, at])}
          {...shared}
        />
      </View>
    </View>
  );
}

export default function RulerScreen(): ReactElement {
  const { scale } = useWindowDimensions();
  const pixelsPerInch = useCalibration(SENSOR)?.factor;
  const [claimed, setClaimed] = useState<number | null>(null);
  const [marks, setMarks] = useState<[number, number]>([0, 240]);
  const [moved, setMoved] = useState(false);
  useAwake();
  useEffect(() => void claimedDensity().then(believedDensity).then(setClaimed, report), []);

  const known = pixelsPerInch ? pixelsPerInch / scale : claimed;
  const density = known ?? NOMINAL_DENSITY;
  const points = Math.abs(marks[1] - marks[0]);
  const inches = points / density;

  const ways = (['long', 'short'] as const).map((edge) => ({
    label: `The marks span a bank card’s ${edge} side`,
    detail: `${CARD_MM[edge].toFixed(2)} mm`,
    icon: 'card-outline' as const,
    run: () =>
      saveCalibration(SENSOR, {
        factor: densityFrom(moved ? points : null, CARD_MM[edge], claimed) * scale,
      }),
  }));

  return (
    <ToolScreen
      scroll={false}
      wide
      footer={
        <Across>
          <View accessible style={styles.fill}>
            <Text testID="reading" variant="display" tabular maxFontSizeMultiplier={1.2}>
              {((inches * MM_PER_INCH) / 10).toFixed(2)} cm
            </Text>
            <Text variant="helper" tone={known ? 'faint' : 'caution'} tabular>
              {inches.toFixed(2)} in{known ? '' : ' · calibrate for true size'}
            </Text>
          </View>
          <View style={styles.action}>
            <CalibrateButton onPress={() => offerCalibration(SENSOR, ways)} />
          </View>
        </Across>
      }
    >
      <PortraitOnly />
      <Rule density={density} marks={marks} onChange={setMarks} onMoved={() => setMoved(true)} />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It reaches the screen's edges, and leaves room for a grip at either end.
  rule: { flex: 1, marginHorizontal: -GUTTER, paddingVertical: TARGET / 2, overflow: 'hidden' },
  between: { position: 'absolute', left: 0, right: 0 },
  action: { flexDirection: 'row', width: 120 },
});
