import { useState, type ReactElement } from 'react';
import { UserError } from '@/core/errors';
import type { SensorSource } from '@/core/signal/source';
import { SAMPLE_RATE, soundLevels, type SoundSample } from '@/core/sound/soundLevel';
import { scaledUnit } from '@/core/units';
import { openMicrophone } from '@/device/audio/microphone';
import { LOSS_MESSAGES } from '@/device/audio/session';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { LiveGauge } from '../kit/dials/Gauge';
import { useOtherPhone } from '../kit/remote/useMeterSource';
import { SensorScreen, type Live } from '../kit/SensorScreen';
import type { UnitTable } from '../kit/shownUnit';
import { useUnit } from '../kit/useUnit';

const SENSOR = 'microphone';

// The unit toggle chooses the weighting.
const UNITS: UnitTable = [
  { ...scaledUnit('dB(A)', 'A-weighted decibel', 1), digits: 1 },
  { ...scaledUnit('dB(Z)', 'Flat decibel', 1), digits: 1 },
];

/** Both weightings are always measured, so that changing between them loses nothing. */
type BothWeightings = SoundSample & { flat: number };

const CHANNELS = [({ value }: BothWeightings) => value, ({ flat }: BothWeightings) => flat];

function listening(): SensorSource<BothWeightings> {
  return {
    subscribe(onSample, onError) {
      const [weighted, flat] = [soundLevels('A'), soundLevels('flat')];
      const stopper = new AbortController();
      const fail = (error: unknown): void => void (stopper.signal.aborted || onError?.(error));
      const opening = openMicrophone({
        purpose: 'measure',
        sampleRate: SAMPLE_RATE,
        onSamples: (block) =>
          stopper.signal.aborted || onSample({ ...weighted(block), flat: flat(block).value }),
        onLost: (reason) => fail(new UserError(LOSS_MESSAGES[reason])),
      }).catch(fail);
      return () => {
        stopper.abort();
        void opening.then((microphone) => microphone?.close());
      };
    },
  };
}

/** The same each time the screen opens, since another phone may be reading it. */
const firstTry = listening();

export default function SoundLevelScreen(): ReactElement {
  const [source, setSource] = useState(firstTry);
  const [unit] = useUnit(UNITS);
  const isOwn = useOtherPhone() === undefined;

  function status({ sample, error, calibrated }: Live<BothWeightings>): ReactElement | null {
    if (error && isOwn) return <Button label="Try again" onPress={() => setSource(listening())} />;
    if (!sample) return null;
    if (sample.clipped) return <Hint tone="caution">Too loud for this microphone</Hint>;
    const name = unit === UNITS[0] ? 'A-weighted' : 'Flat';
    return <Hint>{calibrated ? name : `${name} · not calibrated`}</Hint>;
  }

  return (
    <SensorScreen
      source={source}
      channels={CHANNELS}
      sensor={SENSOR}
      units={UNITS}
      decibels
      leastSpan={20}
      waiting="Waiting for sound"
      calibration={{
        by: 'offset',
        largest: 30,
        message: 'In a steady sound, enter what a sound level meter beside the phone reads.',
        min: 20,
        max: 140,
      }}
      status={status}
      dial={(live) => <LiveGauge live={live} high={120} />}
    />
  );
}
