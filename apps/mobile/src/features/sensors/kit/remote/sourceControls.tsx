import { useSyncExternalStore, type ReactElement } from 'react';
import { canRun, useCapabilities } from '@/runtime/capabilities';
import { invitablePeers } from '@/runtime/connection/meetings/modes';
import { useSession } from '@/runtime/connection/state';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { askToChoose, type Option } from '@/ui/dialogs';
import { useObserved } from '@/ui/hooks/useObserved';
import { Section } from '@/ui/layout';
import { Row, type RowProps } from '@/ui/layout/Row';
import { memberNames } from '@/widgets/live/Lobby';
import { useTool } from '@/widgets/ToolScreen';
import { useRunningRecording } from '../recordings/store/running';
import { meterLinkOf } from './meterLink';
import { useOtherPhone } from './useMeterSource';

const THIS_PHONE = 'This phone';
const never = (): (() => void) => () => undefined;

/** Why the other phone's reading is not live. Null while it is, and for this phone's own. */
export function useStaleReason(): string | null {
  const stale = useObserved(meterLinkOf(useTool()).phones).shown?.source.staleBecause;
  return useSyncExternalStore(stale?.subscribe ?? never, () => stale?.get() ?? null);
}

function Notice({ action, ...row }: RowProps & { action: string }): ReactElement {
  const link = meterLinkOf(useTool());
  return (
    <Section>
      <Row
        {...row}
        trailing={
          <Button
            small
            label={action.split(' ')[0] ?? action}
            aria-label={action}
            onPress={() => link.stop()}
          />
        }
      />
    </Section>
  );
}

export function useHasSourceBar(): boolean {
  const state = useObserved(meterLinkOf(useTool()).liveMode.live)?.state;
  const isReading = useOtherPhone() !== undefined;
  return isReading || (state !== undefined && (!state.ended || state.note !== null));
}

/** Above a reading: whose it is, or who else sees it. Nothing while no other phone takes part. */
export function SourceBar(): ReactElement | null {
  const link = meterLinkOf(useTool());
  const live = useObserved(link.liveMode.live);
  const { shown } = useObserved(link.phones);
  const stale = useStaleReason();
  if (!live) return null;
  const { awaited, note, ended } = live.state;
  const waiting = awaited.length > 0 ? `Waiting for ${awaited.join(', ')}…` : null;

  if (shown) {
    return (
      <Notice
        icon={stale ? 'cloud-offline-outline' : 'radio-outline'}
        iconTone={stale ? 'caution' : 'good'}
        title={stale ? `Not live: ${shown.name}` : `Live from ${shown.name}`}
        subtitle={stale ?? waiting ?? note}
        action="Stop reading"
      />
    );
  }
  if (ended)
    return note ? <Notice icon="warning" iconTone="caution" title={note} action="Dismiss" /> : null;
  if (live.meeting.role === 'reader')
    return <Notice icon="hourglass-outline" title={waiting ?? 'Starting…'} action="Cancel" />;
  return (
    <Notice
      icon="radio"
      iconTone="danger"
      title={live.meeting.rules.activity}
      subtitle={`With ${memberNames(live)}`}
      action="Stop sharing"
    />
  );
}

/** Chooses whose sensor the meter reads. */
export function SourceRow(): ReactElement {
  const tool = useTool();
  const link = meterLinkOf(tool);
  const { shown, sharing } = useObserved(link.phones);
  const peers = invitablePeers(useSession().peers);
  const hasOwn = canRun(tool, useCapabilities());
  const recording = useRunningRecording(tool.id);

  async function choose(): Promise<void> {
    if (peers.length === 0 && !shown) return openTool(tool.id, { view: 'remote' });
    const options: Option<string | null>[] = peers.map(({ id, name }) => ({
      value: id,
      label: name,
      detail: sharing.some((phone) => phone.id === id)
        ? 'Sharing its sensor'
        : 'Its owner is asked first',
    }));
    if (hasOwn || peers.length === 0) options.unshift({ value: null, label: THIS_PHONE });
    const chosen = await askToChoose({
      title: 'Whose sensor?',
      options,
      selected: shown?.id ?? null,
    });
    if (chosen) await link.read(chosen);
    else if (chosen === null && shown) link.stop();
  }

  return (
    <Row
      title="Measure on"
      value={shown?.name ?? THIS_PHONE}
      mark={recording ? null : 'chevron-expand'}
      onPress={recording ? undefined : choose}
    />
  );
}
