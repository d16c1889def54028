import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFixed } from '@/core/numbers/format';
import { usePreference } from '@/runtime/usePreference';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Across, Section } from '@/ui/layout';
import { StatStrip } from '@/ui/display/Reading';
import { Segments } from '@/ui/controls/Segments';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';
import { NO_VALUE } from '../../kit/shownUnit';
import { ExposureCard } from './ExposureCard';
import { atLeast, type LightReading } from '../reading/lux';
import {
  APERTURES,
  choosing,
  clickAlong,
  FILTERS,
  formatStops,
  ISO_SPEEDS,
  markAt,
  meterExposure,
  MOST_COMPENSATION,
  SHUTTERS,
  snap,
  type PhotoSettings,
} from './photo';
import { photoSettings } from '../preferences';
import { StepperRow } from './StepperRow';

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
  detail: value
    ? `${value} ${value === 1 ? 'stop' : 'stops'}, density ${(0.3 * value).toFixed(1)}`
    : undefined,
}));
const COMPENSATION = { first: -MOST_COMPENSATION, last: MOST_COMPENSATION };

export function PhotoView({ reading }: { reading: LightReading | null }): ReactElement {
  const [settings, setSettings] = usePreference(photoSettings);
  const change = (changes: Partial<PhotoSettings>): void =>
    setSettings({ ...settings, ...changes });
  const { priority, clicks, iso, filter, compensation } = settings;
  const scale = priority === 'aperture' ? APERTURES : SHUTTERS;
  const metering = reading && meterExposure(reading.lux, settings);
  const ev = (value?: number | null): string =>
    value == null ? NO_VALUE : atLeast(formatFixed(value, 1), reading?.saturated ?? false);

  return (
    <>
      <ExposureCard
        metering={metering}
        priority={priority}
        onChoose={(pair) => setSettings(choosing(pair, settings))}
      />
      {reading?.saturated && (
        <Hint tone="caution">The light may be stronger, so this may overexpose</Hint>
      )}
      <StatStrip
        stats={[
          { label: 'EV100', value: ev(metering?.ev100) },
          { label: `EV at ISO ${iso}`, value: ev(metering?.evAtIso) },
        ]}
      />
      <Segments
        label="Priority"
        options={PRIORITIES}
        value={priority}
        onChange={(value) => change({ priority: value })}
      />
      <Section>
        <StepperRow
          title={priority === 'aperture' ? 'F-number' : 'Shutter speed'}
          value={markAt(scale, settings[priority], clicks) ?? NO_VALUE}
          onStep={(by) => change({ [priority]: clickAlong(scale, settings[priority], clicks, by) })}
        />
        <ChoiceRow
          title="ISO"
          options={ISO_OPTIONS}
          value={iso}
          onChange={(value) => change({ iso: value })}
        />
        <StepperRow
          title="Compensation"
          value={formatStops(snap(compensation, clicks))}
          onStep={(by) =>
            change({ compensation: clickAlong(COMPENSATION, compensation, clicks, by) })
          }
        />
        <ChoiceRow
          title="ND filter"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(value) => change({ filter: value })}
        />
        <ChoiceRow
          title="Stops"
          options={CLICKS}
          value={clicks}
          onChange={(value) => change({ clicks: value })}
        />
      </Section>
      {metering && metering.equivalents.length > 0 && (
        <Section title="Equivalent pairs">
          {metering.equivalents.map(({ aperture, shutter, away }) => (
            <View key={aperture} accessible testID="equivalent">
              <Across style={styles.pair}>
                {[aperture, shutter].map((mark) => (
                  <Text
                    key={mark}
                    variant={away === 0 ? 'heading' : 'body'}
                    tone={away === 0 ? 'accent' : 'soft'}
                    tabular
                  >
                    {mark}
                  </Text>
                ))}
              </Across>
            </View>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { justifyContent: 'space-between', paddingHorizontal: space.md, paddingVertical: space.sm },
});
