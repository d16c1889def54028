import { useRef, type ReactElement } from 'react';
import { counted, formatFixed } from '@/core/numbers/format';
import { pick } from '@/device/pickers';
import { useCapabilities } from '@/runtime/capabilities';
import { useCamera } from '@/ui/camera/useCamera';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { EmptyState, EstimateLabel, Hint } from '@/ui/display/states';
import { useAwake } from '@/ui/hooks/useActive';
import { Across } from '@/ui/layout';
import { PermissionGate } from '@/widgets/PermissionGate';
import { ToolScreen } from '@/widgets/ToolScreen';
import { gainOf } from '../calibration/calibration';
import { useProfiles } from '../calibration/useProfiles';
import { LogFrameButton } from '../film/LogFrameButton';
import { ExposureHeadline, NearPairs } from '../photo/Exposure';
import { luxOf } from '../photo/photo';
import { PhotoSettingsRows } from '../photo/PhotoSettingsRows';
import { useMetering } from '../photo/useMetering';
import { SCENE_PICTURE, sceneFromCamera, sceneFromPhoto, type ShownScene } from './scenes';
import { SpotList, ZoneScale } from './SpotList';
import { summariseSpots, zoneName, type SpotSummary } from './spots';
import { useSpots, type SpotMeter } from './useSpots';
import { Viewfinder } from './Viewfinder';

const TITLE = 'Spot meter';
const NO_TAGS =
  'That photo does not say its shutter speed, aperture and ISO. Pick one as the camera saved it.';

const NO_CAMERA = (
  <EmptyState
    icon="scan-outline"
    title="Meter a photo"
    message="No camera here tells its exposure, but a photo does. Pick one of the scene, then tap the parts that matter."
  />
);

/** The light to expose for, and where it comes from. */
function basisOf(
  { scene, spots, placing }: SpotMeter,
  summary: SpotSummary | null,
): { lux?: number; caption: string } {
  const basis = (words: string, ev100: number): ReturnType<typeof basisOf> => ({
    lux: luxOf(ev100),
    caption: `${words} · EV ${formatFixed(ev100, 1)}`,
  });
  if (summary) {
    const placed = placing && `Spot ${placing.number} on ${zoneName(placing.zone)}`;
    return basis(placed ?? counted(spots.length, 'spot'), summary.exposeEv);
  }
  if (!scene) return { caption: 'Tap the picture to meter a spot' };
  return 'trouble' in scene.average
    ? { caption: `Too much is ${scene.average.trouble} for an average. Tap a spot.` }
    : basis('Whole picture', scene.average.ev100);
}

/** `withoutCamera` shows in place of the live picture, where there is none. */
function Meter({ withoutCamera }: { withoutCamera?: ReactElement }): ReactElement {
  useAwake();
  const meter = useSpots();
  const { scene, spots, placing, refusal } = meter;
  const enabled = !withoutCamera && scene?.fit !== 'contain';
  const live = useCamera({ enabled, metering: true, frameSide: SCENE_PICTURE.side });
  const { active: profile } = useProfiles('back');
  const freezing = useRef<Promise<ShownScene>>(undefined);
  const summary = summariseSpots(spots, placing);
  const { lux, caption } = basisOf(meter, summary);
  const metering = useMetering(lux);

  /** Taps made while a still is being taken all meter that one. */
  async function freeze(): Promise<ShownScene | undefined> {
    if (!live.camera) return undefined;
    freezing.current ??= sceneFromCamera(live.camera, profile ? gainOf(profile) : 1)
      .then((taken) => (meter.show(taken), taken))
      .finally(() => (freezing.current = undefined));
    return freezing.current;
  }

  async function pickPhoto(): Promise<void> {
    const [photo] = await pick.photos();
    if (!photo) return;
    const picked = await sceneFromPhoto(photo);
    if (picked) meter.show(picked);
    else meter.refuse(NO_TAGS);
  }

  function firstButton(): ReactElement {
    if (withoutCamera)
      return <Button grow icon="image-outline" label="Pick a photo" onPress={pickPhoto} />;
    return scene ? (
      <Button grow icon="camera-outline" label="Aim again" onPress={() => meter.show()} />
    ) : (
      <Button
        grow
        icon="expand"
        label="Whole view"
        disabled={!live.camera || spots.length > 0}
        onPress={freeze}
      />
    );
  }

  const refused = refusal ? <Hint tone="danger">{refusal}</Hint> : null;
  if (withoutCamera && !scene) {
    const button = (
      <Button kind="primary" icon="image-outline" label="Pick a photo" onPress={pickPhoto} />
    );
    return (
      <ToolScreen title={TITLE} footer={button}>
        {withoutCamera}
        {refused}
      </ToolScreen>
    );
  }
  return (
    <ToolScreen
      title={TITLE}
      actions={
        <>
          <IconButton
            icon="refresh"
            label="Clear the spots"
            disabled={!summary}
            onPress={meter.clear}
          />
          {!withoutCamera && (
            <IconButton icon="image-outline" label="Pick a photo" onPress={pickPhoto} />
          )}
        </>
      }
      footer={
        <>
          <Across>
            {firstButton()}
            <LogFrameButton metering={metering} />
          </Across>
          <EstimateLabel />
        </>
      }
    >
      <Viewfinder meter={meter} live={live} freeze={freeze} />
      {refused}
      <ExposureHeadline metering={metering} caption={caption} />
      {summary && <ZoneScale meter={meter} summary={summary} />}
      {summary && <SpotList meter={meter} summary={summary} />}
      <NearPairs metering={metering} />
      <PhotoSettingsRows />
    </ToolScreen>
  );
}

export default function SpotScreen(): ReactElement {
  const { cameraExposure } = useCapabilities();
  if (cameraExposure === undefined) return <ToolScreen title={TITLE} />;
  if (!cameraExposure) return <Meter withoutCamera={NO_CAMERA} />;
  return (
    <PermissionGate kinds={['camera']} around={(message) => <Meter withoutCamera={message} />}>
      <Meter />
    </PermissionGate>
  );
}
