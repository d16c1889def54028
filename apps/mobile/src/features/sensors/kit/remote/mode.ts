import type { Capability } from '@/device/capabilities/types';
import type { Mode } from '@/runtime/connection/meetings/modes';
import type { ToolDescriptor } from '@/runtime/descriptor';

type MeterRole = 'reader' | 'sensor';

/** What else an owner should know before sharing a meter that needs this. */
const CAVEATS: Partial<Record<Capability, string>> = {
  cameraExposure: 'That may turn on the camera, but sends no picture.',
  microphone: 'That turns on the microphone, but sends no sound.',
  location: 'That uses your position, but does not send it.',
};

const HELP =
  '“Measure on” reads a connected phone instead, with that phone’s calibration, once its owner agrees.';

function meterMode(
  { id, title, icon, needs = [], permissions }: ToolDescriptor,
  sensor: string,
): Mode<MeterRole> {
  const caveats = needs.flat().flatMap((need) => CAVEATS[need] ?? []);
  return {
    id,
    title,
    icon,
    outlastsOutage: true,
    streams: true,
    roles: {
      sensor: {
        meets: 'reader',
        invitation: (name) => ({
          title: `${name} asks to read your ${sensor}`,
          message: [`It will get the readings of ${title} until you stop.`, ...caveats].join(' '),
        }),
        activity: `Sharing the ${sensor}`,
        uses: permissions?.find((kind) => kind === 'microphone' || kind === 'location'),
        hardware: { name: sensor, needs },
        runsOn: true,
      },
      reader: {
        meets: 'sensor',
        invitation: (name) => ({
          title: `${name} offers its ${sensor}`,
          message: `${title} will show its readings.`,
        }),
        activity: `Reading another ${sensor}`,
        runsOn: true,
        letsScreenSleep: true,
      },
    },
  };
}

/** Lets a meter read another phone's sensor, and share its own. `sensor` is what to call that. */
export function remoteMeter(sensor: string, tool: ToolDescriptor): ToolDescriptor {
  const remote = { screen: () => import('./MeterLobby'), offer: 'Use another phone’s sensor' };
  return {
    ...tool,
    help: [...tool.help, HELP],
    liveMode: meterMode(tool, sensor),
    views: { remote, ...tool.views },
  };
}
