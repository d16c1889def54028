import { useMemo, useState, type ReactElement } from 'react';
import { formatSigned } from '@/core/numbers/format';
import { Section } from '@/ui/layout';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Row } from '@/ui/layout/Row';
import { attempt } from '@/ui/notices';
import type { OpenedRecording } from '../../kit/recordings/view/RecordingDetail';
import type { ShownUnit } from '../../kit/shownUnit';
import type { RecordedDrive } from '../gps/useRecordedDrive';
import { changeCircumstances } from '../recording/changeCircumstances';
import { PagedSection } from '../recording/PagedSection';
import { LapComparison } from './LapComparison';
import { formatLap } from './lapText';
import { bestOf, type Lap } from './lapTimer';
import type { StartLine } from './startLine';
import { TrackOutline } from './TrackOutline';

type Props = Pick<OpenedRecording<unknown>, 'recording' | 'show'> &
  RecordedDrive & { unit: ShownUnit };

export function RecordedLaps({ recording, show, track, gate, laps, unit }: Props): ReactElement {
  const best = bestOf(laps);
  const [choosing, setChoosing] = useState(false);
  const [chosen, setDrawn] = useState<Lap | 'all'>();
  // Moving the line makes new laps.
  const drawn = chosen && (chosen === 'all' || laps.includes(chosen)) ? chosen : (best ?? 'all');
  const part = useMemo(
    () =>
      drawn === 'all'
        ? track
        : track.filter(({ t }) => t > drawn.atS - 1 && t < drawn.atS + drawn.timeS + 1),
    [track, drawn],
  );

  function setLine(line: StartLine): void {
    setChoosing(false);
    attempt(() => changeCircumstances(recording, { line }, 'Start line set'));
  }

  function row({ atS, timeS }: Lap, index: number): ReactElement {
    const isBest = atS === best?.atS;
    return (
      <Row
        key={atS}
        icon={isBest ? 'trophy-outline' : 'flag-outline'}
        iconTone={isBest ? 'good' : undefined}
        title={`Lap ${index + 1}`}
        subtitle={isBest ? 'Best' : `${formatSigned(timeS - (best?.timeS ?? 0), 2)} s`}
        value={formatLap(timeS)}
        mark={null}
        onPress={() => show(atS - timeS / 20, atS + timeS * 1.05, { from: atS, to: atS + timeS })}
      />
    );
  }

  return (
    <>
      <Section title="Track">
        <TrackOutline
          track={part}
          gate={gate}
          unit={unit}
          onLine={choosing ? setLine : undefined}
        />
        {best && (
          <ChoiceRow<Lap | 'all'>
            title="Drawn"
            options={[
              { value: 'all', label: 'Whole recording' },
              ...laps.map((lap, index) => ({
                value: lap,
                label: `Lap ${index + 1}`,
                detail: formatLap(lap.timeS),
              })),
            ]}
            value={drawn}
            onChange={setDrawn}
          />
        )}
        <Row
          icon="flag-outline"
          title={
            choosing ? 'Tap the outline where the line is' : gate ? 'Move the line' : 'Set the line'
          }
          tone={choosing ? 'accent' : undefined}
          mark={choosing ? 'close' : null}
          onPress={() => setChoosing(!choosing)}
        />
      </Section>
      {gate && (
        <PagedSection
          title="Laps"
          items={laps}
          row={row}
          empty="The line was not crossed twice with good reception"
        />
      )}
      {laps.length > 1 && <LapComparison key={JSON.stringify(gate)} track={track} laps={laps} />}
    </>
  );
}
