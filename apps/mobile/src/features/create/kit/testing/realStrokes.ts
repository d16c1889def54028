import { readFileSync } from 'node:fs';
import type { Sample } from '../ink/StrokeBuilder';

type Columns = Record<'x' | 'y' | 'pressure' | 'timestamp' | 't_s', number[]>;

const json = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8')) as T;

function samplesOf({ x, y, pressure, timestamp, t_s }: Columns): Sample[] {
  return x.map((_, at) => ({
    x: x[at]!,
    y: y[at]!,
    pressure: pressure[at],
    time: timestamp?.[at] ?? t_s[at]! * 1000,
  }));
}

/** `data` is the shared data folder. All positions are in points. */
export function googleStroke(data: string, name: string): Sample[] {
  return samplesOf(json(`${data}/strokes-google-ink/${name}.json`));
}

export function wacomPage(data: string, name: string): Sample[][] {
  return json<Columns[]>(`${data}/strokes-wacom/${name}.json`).map(samplesOf);
}

export function everyRealStroke(data: string): Sample[][] {
  type Spot = [number, number, number?] | { x: number; y: number };
  const freehand = json<Record<string, Spot[]>>(`${data}/strokes-perfect-freehand/inputs.json`);
  const resampled: Sample[][] = [];
  for (const row of readFileSync(`${data}/strokes-wacom/ink.csv`, 'utf8')
    .trim()
    .split('\n')
    .slice(1)) {
    const [stroke = 0, x = 0, y = 0, time = 0, pressure] = row.split(',').map(Number);
    (resampled[stroke] ??= []).push({ x, y, time, pressure });
  }
  return [
    googleStroke(data, 'straight_line'),
    googleStroke(data, 'spring_shape'),
    ...wacomPage(data, 'processable'),
    ...wacomPage(data, 'cell-structure'),
    ...resampled,
    ...Object.values(freehand).map((spots) =>
      spots.map((spot) =>
        Array.isArray(spot)
          ? { x: spot[0], y: spot[1], pressure: spot[2], time: 0 }
          : { ...spot, time: 0 },
      ),
    ),
  ];
}
