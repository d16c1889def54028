import { useState, type ReactElement } from 'react';
import { formatSpan } from '@/core/numbers/format';
import { positions } from '@/device/location';
import { FIX_LASTS_S, type Fix } from '@/device/location/types';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { copyText } from '@/ui/notices/copyText';
import { Card, Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { EstimateLabel, Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';
import { FixAccuracy } from '../kit/FixAccuracy';
import { NO_VALUE } from '../kit/shownUnit';
import { usePolled, useSamples } from '../kit/useSamples';
import { decimalDegrees, sexagesimal } from './coordinates';

interface CoordinateProps {
  name: string;
  degrees?: number;
  sides: 'NS' | 'EW';
}

function Coordinate({ name, degrees, sides }: CoordinateProps): ReactElement {
  const known = degrees !== undefined;
  return (
    <Card accessible style={{ alignItems: 'center', gap: space.xs, paddingVertical: 20 }}>
      <Text variant="helper" tone="faint">
        {name}
      </Text>
      <Text variant="display" tone={known ? 'main' : 'faint'} tabular maxFontSizeMultiplier={1.4}>
        {known ? `${decimalDegrees(degrees)}°` : NO_VALUE}
      </Text>
      <Text tone="soft" tabular>
        {known ? sexagesimal(degrees, sides) : ' '}
      </Text>
    </Card>
  );
}

export default function MyLocationScreen(): ReactElement {
  const [fix, setFix] = useState<Fix & { at: number }>();
  // By the wall clock, which runs on while the phone sleeps.
  const error = useSamples(positions, (next) => setFix({ ...next, at: Date.now() }));
  const now = usePolled(1, Date.now);
  const age = fix ? (now - fix.at) / 1000 : 0;
  const copied = fix ? `${decimalDegrees(fix.latitude)}, ${decimalDegrees(fix.longitude)}` : '';
  return (
    <ToolScreen
      footer={
        <>
          <Button
            kind="primary"
            icon="copy-outline"
            label="Copy"
            disabled={!fix}
            onPress={() => copyText(copied)}
          />
          <EstimateLabel />
        </>
      }
    >
      <Section>
        <Coordinate name="Latitude" degrees={fix?.latitude} sides="NS" />
        <Coordinate name="Longitude" degrees={fix?.longitude} sides="EW" />
      </Section>
      {fix && <FixAccuracy of="Position" metres={fix.accuracy} />}
      {!fix && !error && <Hint icon="hourglass-outline">Waiting for a position</Hint>}
      {!fix && error ? <Hint tone="danger">{error}</Hint> : null}
      {age > FIX_LASTS_S && <Hint tone="caution">As of {formatSpan(age)} ago</Hint>}
      <Section note="Looking up an address would send your position to a server.">
        <Row title="Address" icon="map-outline" value="Unavailable" />
      </Section>
    </ToolScreen>
  );
}
