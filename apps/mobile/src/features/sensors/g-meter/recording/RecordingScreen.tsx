import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { svgToPng } from '@/device/raster';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { traceRecording } from '../../kit/recordings/store/open';
import { recordings } from '../../kit/recordings/store/recording.records';
import { shareFile, temporaryFile } from '@/runtime/share';
import { Button } from '@/ui/controls/Button';
import { askToChoose } from '@/ui/dialogs';
import type { IconName } from '@/ui/display/Icon';
import { Section } from '@/ui/layout';
import { StatStrip } from '@/ui/display/Reading';
import { Row } from '@/ui/layout/Row';
import { Hint } from '@/ui/display/states';
import { space } from '@/ui/theme';
import { formatPlace } from '../../kit/recordings/chart/chartScale';
import { RecordingDetail, type OpenedRecording } from '../../kit/recordings/view/RecordingDetail';
import type { ShownUnit } from '../../kit/shownUnit';
import { useUnit } from '../../kit/useUnit';
import { isBound, type Analysis } from '../events/events';
import { EVENT_NAMES, eventFigure, formatDuration, highlightsOf } from '../events/eventText';
import { asStats, gripFigures, peakFigures } from '../live/figures';
import { findMount, type Heading } from '../mount/findMount';
import { GripCircle } from '../drive/GripCircle';
import { EDGES } from '../mount/mount';
import { circumstancesOf, gRecordings, notesOf, totalAt } from './recordingKind';
import { filterName } from '../settings';
import type { GEvent } from '../events/thresholdDetector';
import { summarySvg } from './summaryPicture';
import { formatLoad, UNITS } from '../units';
import { DRIVE_CORNER_HZ, FLIGHT_CORNER_HZ } from '../drive/vehicleLoads';

type Opened = OpenedRecording<Analysis> & { unit: ShownUnit };

const ICONS: Record<GEvent['kind'], IconName> = {
  'free-fall': 'arrow-down',
  impact: 'flash-outline',
  'high-g': 'barbell-outline',
  braking: 'mc:car-brake-alert',
  acceleration: 'speedometer-outline',
  cornering: 'mc:steering',
};
const PAGE = 20;
const CIRCLE_SIZE = 240;
const PICTURE_SCALE = 3;

async function sharePicture({ recording, result, unit, run }: Opened): Promise<void> {
  const outline = await run('Drawing the picture', (job) =>
    traceRecording(recording, totalAt, { job }),
  );
  if (!outline) return;
  const { svg, width, height } = summarySvg({
    name: recording.name,
    analysis: result,
    outline,
    unit,
  });
  const png = await svgToPng({ svg, width: width * PICTURE_SCALE, height: height * PICTURE_SCALE });
  await shareFile(await temporaryFile(`${recording.name}.png`, png));
}

async function askForMount({ recording, run }: Opened): Promise<void> {
  const heading = await askToChoose<Heading>({
    title: 'Which way was forward?',
    message: 'The recording is levelled on its first two still seconds.',
    options: [
      {
        value: 'launch',
        label: 'The first launch',
        detail: 'The car pulled away straight after resting',
      },
      { value: 'none', label: 'Only the vertical load', detail: 'For a flight, a ride or a lift' },
      ...EDGES.map((value) => ({ value, label: value.label })),
    ],
  });
  const mount = heading && (await run('Levelling', (job) => findMount(recording, heading, job)));
  if (!mount) return;
  const notes = notesOf({ ...circumstancesOf(recording.notes), mount });
  await recordings.put({ ...recording, notes });
}

function VehicleLoads({ result: { drive, flight }, unit }: Opened): ReactElement | null {
  if (drive) {
    return (
      <Section
        title="Grip used"
        note={`In ${unit.symbol}, through a ${filterName(DRIVE_CORNER_HZ)}, as are the driving events.`}
      >
        <View style={styles.circle}>
          <GripCircle size={CIRCLE_SIZE} envelope={drive.envelope} />
        </View>
        <StatStrip stats={asStats(gripFigures(drive), unit)} />
      </Section>
    );
  }
  return flight ? (
    <Section
      title="Vertical load"
      note={`In ${unit.symbol}, through a ${filterName(FLIGHT_CORNER_HZ)}.`}
    >
      <StatStrip stats={asStats(peakFigures(flight), unit)} />
    </Section>
  ) : null;
}

function Findings(opened: Opened): ReactElement {
  const { recording, result, show, unit } = opened;
  const [listed, setListed] = useState(PAGE);
  const { peakG, rmsG, rateHz, clipped, events } = result;
  const hasMount = Boolean(circumstancesOf(recording.notes).mount);

  function row(event: GEvent): ReactElement {
    const { kind, atS, durationS } = event;
    const margin = Math.max(0.15, durationS / 2);
    const lasting = kind === 'free-fall' ? '' : ` · ${formatDuration(durationS)}`;
    return (
      <Row
        key={`${kind} ${atS}`}
        icon={ICONS[kind]}
        title={EVENT_NAMES[kind]}
        subtitle={`At ${formatPlace(recording, atS, 0.01)}${lasting}`}
        value={eventFigure(event, unit)}
        mark={null}
        onPress={() =>
          show(atS - margin, atS + durationS + margin, { from: atS, to: atS + durationS })
        }
      />
    );
  }

  return (
    <>
      <StatStrip
        stats={[
          { label: 'Raw peak', value: `${formatLoad(unit, peakG, clipped)} ${unit.symbol}` },
          { label: 'RMS', value: `${formatLoad(unit, rmsG)} ${unit.symbol}` },
          { label: 'Rate', value: `${Math.round(rateHz)} Hz` },
        ]}
      />
      {clipped && <Hint>An axis reached the sensor’s limit, so the true peak may be higher.</Hint>}
      <VehicleLoads {...opened} />
      {events.length > PAGE && (
        <Section title="Biggest">{highlightsOf(result).map(({ best }) => row(best))}</Section>
      )}
      <Section title={`Events · ${events.length}`}>
        {events.slice(0, listed).map(row)}
        {events.length === 0 && <Row title="None found" tone="faint" />}
        {events.length > listed && (
          <Row
            title="Show more"
            tone="accent"
            mark="chevron-down"
            onPress={() => setListed(2 * listed)}
          />
        )}
      </Section>
      <Section>
        <Row
          icon="car-sport-outline"
          title={hasMount ? 'Change the forward direction' : 'Find driving or ride loads'}
          subtitle={hasMount ? undefined : 'Say which way was forward'}
          onPress={() => askForMount(opened)}
        />
      </Section>
    </>
  );
}

export default function RecordingScreen({ item }: ToolScreenProps): ReactElement {
  const [unit] = useUnit(UNITS);
  const notes = useRecord(recordings, item ?? '')?.notes;
  return (
    <RecordingDetail
      kind={gRecordings}
      item={item}
      unit={unit}
      format={(g, within, result) =>
        `${formatLoad(unit, g, isBound(g, within, result))} ${unit.symbol}`
      }
      settings={JSON.stringify(notes)}
      buttons={(opened) => (
        <Button
          grow
          kind="primary"
          icon="image-outline"
          label="Share picture"
          onPress={() => sharePicture({ ...opened, unit })}
        />
      )}
    >
      {(opened) => <Findings {...opened} unit={unit} />}
    </RecordingDetail>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', paddingVertical: space.sm } });
