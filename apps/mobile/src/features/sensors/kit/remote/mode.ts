import type { Mode } from '@/runtime/connection/meetings/modes';
import type { ToolDescriptor } from '@/runtime/descriptor';

export type MeterRole = 'reader' | 'sensor';

function meterMode(
  { id, title, icon, needs = [], permissions }: ToolDescriptor,
  sensor: string,
): Mode<MeterRole> {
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
          message: `It will get the readings of ${title}, and nothing else, until you stop.`,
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
  return { ...tool, liveMode: meterMode(tool, sensor), views: { remote, ...tool.views } };
}
