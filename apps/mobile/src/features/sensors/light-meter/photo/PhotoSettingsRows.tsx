import { memo, type ReactElement } from 'react';
import { clamp, counted } from '@/core/numbers/format';
import { openTool } from '@/runtime/navigation';
import { Segments } from '@/ui/controls/Segments';
import { Section } from '@/ui/layout';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Row } from '@/ui/layout/Row';
import { CameraRow } from '../film/CameraRow';
import { filmById, FILMS } from '../film/films';
import { useLoadedRoll } from '../film/rollActions';
import { StepperRow } from '../parts/StepperRow';
import { nearestMark, nextMark, snap } from './dials';
import { compensationClicks, FILTERS, formatStops, ISO_SPEEDS, MOST_COMPENSATION } from './photo';
import { changePhotoSettings as change, useDials } from './useMetering';

const PRIORITIES = [
  { value: 'aperture', label: 'Aperture priority' },
  { value: 'shutter', label: 'Shutter priority' },
] as const;
const CLICKS = [
  { value: 1, label: 'Whole' },
  { value: 2, label: 'Half' },
  { value: 3, label: 'Third' },
] as const;
const ISO_OPTIONS = ISO_SPEEDS.map((value) => ({ value, label: String(value) }));
const FILTER_OPTIONS = FILTERS.map((value) => ({
  value,
  label: value ? `ND${2 ** value}` : 'None',
  detail: value ? `${counted(value, 'stop')}, density ${(0.3 * value).toFixed(1)}` : undefined,
}));
const FILM_OPTIONS = [
  { value: '', label: 'None' },
  ...FILMS.map(({ id, name }) => ({ value: id, label: name })),
];

/** The reading above it is drawn ten times a second, and this only when a setting changes. */
export const PhotoSettingsRows = memo(function PhotoSettingsRows(): ReactElement {
  const { settings, dials, camera } = useDials();
  const roll = useLoadedRoll();
  const { priority, clicks, iso, filter } = settings;
  const [dial, stops] = [dials[priority], settings[priority]];
  const fine = compensationClicks(settings);
  const compensation = snap(settings.compensation, fine);
  const compensate = (by: number): Promise<void> =>
    change({
      compensation: clamp(compensation + by / fine, -MOST_COMPENSATION, MOST_COMPENSATION),
    });
  return (
    <>
      <Segments
        label="Priority"
        options={PRIORITIES}
        value={priority}
        onChange={(value) => change({ priority: value })}
      />
      <Section>
        <StepperRow
          title={priority === 'aperture' ? 'F-number' : 'Shutter speed'}
          value={nearestMark(dial, stops).label}
          onStep={(by) => change({ [priority]: nextMark(dial, stops, by).stops })}
        />
        <ChoiceRow
          title="ISO"
          options={ISO_OPTIONS}
          value={iso}
          onChange={(value) => change({ iso: value })}
        />
        <StepperRow title="Compensation" value={formatStops(compensation)} onStep={compensate} />
        <ChoiceRow
          title="ND filter"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(value) => change({ filter: value })}
        />
      </Section>
      <Section title="Camera and film">
        <CameraRow camera={camera} />
        {!camera && (
          <ChoiceRow
            title="Stops"
            options={CLICKS}
            value={clicks}
            onChange={(value) => change({ clicks: value })}
          />
        )}
        <ChoiceRow
          title="Film"
          options={FILM_OPTIONS}
          value={settings.film}
          onChange={(film) => change({ film, iso: filmById(film)?.iso ?? iso })}
        />
        <Row
          title="Rolls"
          value={roll ? `${roll.name} · ${counted(roll.frames.length, 'frame')}` : undefined}
          onPress={() => openTool('light-meter', { view: 'rolls' })}
        />
      </Section>
    </>
  );
});
