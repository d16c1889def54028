import { sleep } from '@/core/async';
import type { SeriesFacts } from '@/core/tables/series';
import type { RowSink, Table } from '@/core/tables/table';
import { readAcceleration } from '../../kit/acceleration/readAcceleration';
import type { Recording } from '../../kit/recordings/store/recording.records';
import { AccelerationLog } from '../gps/accelerationLog';
import { FixReader } from '../gps/fixColumns';
import { mountFromGps } from '../mount/roadFit';
import { circumstancesOf, withCircumstances } from './circumstances';
import { notesInTable } from './setupCell';

/** These headings, which carry no units, mean g and m/s. */
const PLAIN_LAYOUT = ['lat', 'lon', 'speed', 'ax', 'ay', 'az'];
const LOG_STEP_S = 0.1;

/** Reads an accelerometer's table with any GPS in it, and finds the car's axes where GPS shows them. */
export async function importDrive(
  table: Table,
  sink: RowSink,
): Promise<SeriesFacts & { notes: Recording['notes']; fixRows: Float64Array }> {
  const fixes = new FixReader(table);
  const hasGps = fixes.fields.length > 0;
  const isPlain = PLAIN_LAYOUT.every((name) =>
    table.columns.some((column) => column.name === name),
  );
  const exported = circumstancesOf(notesInTable(table));
  const log = new AccelerationLog(LOG_STEP_S);
  const facts = await readAcceleration(
    table,
    (rows, fraction) => {
      if (hasGps) log.addRows(rows);
      return sink(rows, fraction);
    },
    // Laps and runs need no gravity.
    {
      needsGravity: !isPlain,
      usualSize: isPlain ? 1 : undefined,
      beside: hasGps ? fixes : undefined,
    },
  );
  const fixRows = await fixes.finish(facts.originS, isPlain ? 1 : undefined);
  // The fit takes a whole turn.
  if (hasGps) await sleep(0);
  const byGps = exported.mounts.length === 0 && mountFromGps(fixes.sparse, log);
  const found = {
    hasGravity: facts.hasGravity && exported.hasGravity,
    mounts: byGps ? [{ ...byGps, fromS: 0 }] : exported.mounts,
  };
  return {
    ...facts,
    notes: withCircumstances({}, { ...exported, ...found }),
    fixRows,
  };
}
