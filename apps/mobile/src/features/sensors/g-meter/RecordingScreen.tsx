import { useState, type ReactElement } from 'react';
import { svgToPng } from '@/device/raster';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { traceRecording } from '@/runtime/recordings/open';
import { recordings, type Recording } from '@/runtime/recordings/recording.records';
import { scanRows } from '@/runtime/recordings/rows';
import { shareFile, temporaryFile } from '@/runtime/share';
import { Button } from '@/ui/Button';
import { askToChoose } from '@/ui/dialogs';
import type { IconName } from '@/ui/Icon';
import { Section } from '@/ui/layout';
import { StatStrip } from '@/ui/Reading';
import { Row } from '@/ui/Row';
import { Hint } from '@/ui/states';
import { formatPlace } from '../kit/recordings/chartScale';
import { RecordingDetail, type OpenedRecording } from '../kit/recordings/RecordingDetail';
import type { ShownUnit } from '../kit/shownUnit';
import { useUnit } from '../kit/useUnit';
import type { Analysis, GEvent } from './events';
import { EVENT_NAMES, eventFigure, formatDuration, highlightsOf } from './eventText';
import { MountFinder } from './findMount';
import { EDGES, type Edge } from './mount';
import { circumstancesOf, gRecordings, notesOf, totalAt, tracesOf } from './recordingKind';
import { summarySvg } from './summaryPicture';
import { formatLoad, UNITS } from './units';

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
const PICTURE_SCALE = 3;

async function sharePicture({ recording, result, unit }: Opened): Promise<void> {
  const outline = await traceRecording(recording, totalAt);
  const { svg, width, height } = summarySvg({
    name: recording.name,
    analysis: result,
    outline,
    unit,
  });
  const png = await svgToPng({ svg, width: width * PICTURE_SCALE, height: height * PICTURE_SCALE });
  await shareFile(await temporaryFile(`${recording.name}.png`, png));
}

async function askForMount(recording: Recording): Promise<void> {
  const edge = await askToChoose<Edge | null>({
    title: 'Which way was forward?',
    message: 'The recording is levelled on its first two still seconds.',
    options: [
      {
        value: null,
        label: 'The first launch',
        detail: 'The car pulled away straight after resting',
      },
      ...EDGES.map((value) => ({ value, label: value.label })),
    ],
  });
  if (edge === undefined) return;
  const finder = new MountFinder(edge);
  await scanRows(recording, (rows) => finder.add(rows));
  const notes = { ...recording.notes, ...notesOf({ mount: finder.result() }) };
  await recordings.put({ ...recording, notes });
}

function Findings({ recording, result, show, unit }: Opened): ReactElement {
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
        onPress={() => show(atS - margin, atS + durationS + margin)}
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
      {events.length > PAGE && (
        <Section title="Biggest">{highlightsOf(result).map(({ best }) => row(best))}</Section>
      )}
      <Section
        title={`Events · ${events.length}`}
        note={hasMount ? 'Driving events are measured through a 2 Hz filter.' : undefined}
      >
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
          title={hasMount ? 'Change the forward direction' : 'Find driving events'}
          subtitle={hasMount ? undefined : 'Say which way was forward'}
          onPress={() => askForMount(recording)}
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
      kind={{ ...gRecordings, traces: tracesOf(notes) }}
      item={item}
      unit={unit}
      format={(g) => `${formatLoad(unit, g)} ${unit.symbol}`}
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
