import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STANDARD_GRAVITY } from '@/core/units';
import { svgToPng } from '@/device/raster';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { traceRecording } from '../../kit/recordings/store/open';
import type { ExtraColumns } from '../../kit/recordings/store/exportCsv';
import { recordings, type Recording } from '../../kit/recordings/store/recording.records';
import { exportFile } from '@/runtime/share';
import { Button } from '@/ui/controls/Button';
import { askToChoose } from '@/ui/dialogs';
import type { IconName } from '@/ui/display/Icon';
import { Section } from '@/ui/layout';
import { StatStrip, type Stat } from '@/ui/display/Reading';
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
import { readTrack } from '../gps/readDrive';
import { formatRoad, unbroken } from '../gps/roadUnits';
import { hasPlace } from '../gps/track';
import { useRecordedDrive, type RecordedDrive } from '../gps/useRecordedDrive';
import { formatLap } from '../laps/lapText';
import { bestOf } from '../laps/lapTimer';
import { RecordedLaps } from '../laps/RecordedLaps';
import { askForMount } from '../mount/askForMount';
import { RecordedRuns } from '../runs/RecordedRuns';
import { GripCircle } from '../drive/GripCircle';
import { circumstancesOf } from './circumstances';
import { driveColumns } from './driveColumns';
import { PAGE, PagedSection } from './PagedSection';
import { gRecordings } from './recordingKind';
import { SpeedFigures } from './SpeedFigures';
import { totalAt } from './traces';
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
const SPEED_SIGNS: Partial<Record<GEvent['kind'], string>> = { braking: '−', acceleration: '+' };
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
  await exportFile(`${recording.name}.png`, png);
}

async function exportColumns(recording: Recording): Promise<ExtraColumns | null> {
  const track = await readTrack(recording);
  const withPositions =
    track.some(hasPlace) &&
    (await askToChoose({
      title: 'Export CSV',
      options: [
        { value: false, label: 'Without positions', detail: 'Loads and speed only' },
        {
          value: true,
          label: 'With positions',
          detail: 'Whoever has the file can see where you were. Laps need them.',
        },
      ],
    }));
  return withPositions === undefined ? null : driveColumns(recording.notes, track, withPositions);
}

function driveStats({ laps, topSpeed, distanceM }: RecordedDrive): Stat[] {
  return [
    ...(laps.length > 0 ? [{ label: 'Best lap', value: formatLap(bestOf(laps)?.timeS) }] : []),
    { label: 'Top speed', value: formatRoad('speed', topSpeed) },
    { label: 'Distance', value: formatRoad('journey', distanceM) },
  ];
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
  const { peakG, rmsG, rateHz, clipped, events } = result;
  const { mounts, hasGravity } = circumstancesOf(recording.notes);
  const hasMount = mounts.length > 0;

  function row(event: GEvent): ReactElement {
    const { kind, atS, durationS } = event;
    const margin = Math.max(0.15, durationS / 2);
    const lasting = kind === 'free-fall' ? '' : ` · ${formatDuration(durationS)}`;
    const sign = SPEED_SIGNS[kind];
    const gain = sign
      ? ` · ${sign}${unbroken(formatRoad('speed', event.impulse * STANDARD_GRAVITY))}`
      : '';
    return (
      <Row
        key={`${kind} ${atS}`}
        icon={ICONS[kind]}
        title={EVENT_NAMES[kind]}
        subtitle={`At ${formatPlace(recording, atS, 0.01)}${lasting}${gain}`}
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
      <PagedSection title="Events" items={events} row={row} empty="None found" />
      {hasGravity && (
        <Section>
          <Row
            icon="car-sport-outline"
            title={hasMount ? 'Change the forward direction' : 'Find driving or ride loads'}
            subtitle={hasMount ? undefined : 'Say which way was forward'}
            onPress={() => askForMount(recording, opened.run)}
          />
        </Section>
      )}
    </>
  );
}

export default function RecordingScreen({ item }: ToolScreenProps): ReactElement {
  const [unit] = useUnit(UNITS);
  const drive = useRecordedDrive(useRecord(recordings, item ?? ''));
  return (
    <RecordingDetail
      kind={gRecordings}
      item={item}
      unit={unit}
      format={(g, within, result) =>
        `${formatLoad(unit, g, isBound(g, within, result))} ${unit.symbol}`
      }
      rangeFigures={(selected, opened) => (
        <SpeedFigures {...opened} selected={selected} track={drive?.track} />
      )}
      exportColumns={exportColumns}
      headline={() => drive && <StatStrip stats={driveStats(drive)} />}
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
      {(opened) => (
        <>
          {drive?.track.some(hasPlace) && <RecordedLaps {...opened} {...drive} unit={unit} />}
          {drive && <RecordedRuns {...opened} track={drive.track} />}
          <Findings {...opened} unit={unit} />
        </>
      )}
    </RecordingDetail>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', paddingVertical: space.sm } });
