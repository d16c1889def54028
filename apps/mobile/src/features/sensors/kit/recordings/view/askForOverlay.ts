import { formatSpan } from '@/core/numbers/format';
import { askToChoose, type Option } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import type { Overlay } from '../chart/lines';
import type { RecordingKind, Trace } from '../kind';
import { recordings, type Recording } from '../store/recording.records';

const MOST_OFFERED = 50;

/** Undefined if the user changes nothing. */
export async function askForOverlay(
  { traces }: Pick<RecordingKind<unknown>, 'traces'>,
  recording: Recording,
  shown: Trace,
  current: Overlay,
): Promise<Overlay | undefined> {
  const overlaid = current.recordings ?? [];
  const others = (await recordings.all())
    .filter(({ tool, state }) => tool === recording.tool && state !== 'growing')
    .filter(({ id }) => ![recording, ...overlaid].some((each) => each.id === id))
    .filter((other) => traces(other).some(({ label }) => label === shown.label));
  const axes = shown.unit ? [] : traces(recording).filter(({ isAxis }) => isAxis);
  const offers: (Option<Overlay> | false)[] = [
    (current.axes === true || overlaid.length > 0) && {
      value: {},
      label: 'No overlay',
      icon: 'close',
    },
    overlaid.length > 0 && {
      value: { ...current, byPeaks: !current.byPeaks },
      label: current.byPeaks ? 'Line up the starts' : 'Line up the peaks',
      icon: 'git-compare-outline',
    },
    axes.length > 0 &&
      !current.axes && {
        value: { axes: true },
        label: 'All axes',
        detail: axes.map(({ label }) => label).join(', '),
        icon: 'mc:axis-arrow',
      },
    ...others.slice(0, MOST_OFFERED).map((other) => ({
      value: { byPeaks: current.byPeaks, recordings: [...overlaid, other] },
      label: other.name,
      detail: formatSpan(other.durationS),
      icon: 'pulse-outline' as const,
    })),
  ];
  const options = offers.filter((offer) => offer !== false);
  if (options.length > 0) return askToChoose({ title: 'Overlay', options });
  notify('Make or import another recording like this one to overlay it');
  return undefined;
}
