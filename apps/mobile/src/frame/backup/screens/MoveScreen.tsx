import type { ReactElement } from 'react';
import {
  defineLiveMode,
  isUnderWay,
  useLiveMode,
  type Live,
  type LiveControls,
} from '@/runtime/connection/meetings/liveMode';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { Button } from '@/ui/controls/Button';
import { EmptyState, Loading } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { Across } from '@/ui/layout';
import { Screen } from '@/ui/layout/Screen';
import { useAway } from '@/widgets/live/InUse';
import { Lobby } from '@/widgets/live/Lobby';
import { JobRow } from '@/widgets/useJobRow';
import type { MoveState } from '../move/events';
import { moveMode } from '../move/mode';
import { NewPhone } from '../move/NewPhone';
import { OldPhone } from '../move/OldPhone';
import { Counts } from './Counts';
import { RestoreForm } from './RestoreForm';
import { amountOf, Headline } from './ToolChoices';
import { useSelection } from './useSelection';

const { title, icon } = moveMode;
const move = defineLiveMode(moveMode, (meeting) =>
  meeting.role === 'old' ? new OldPhone(meeting) : new NewPhone(meeting),
);

type Controls = LiveControls<'old' | 'new', OldPhone | NewPhone>;

interface Props<Engine> {
  engine: Engine;
  meeting: Meeting;
  /** The other phone's name. */
  other: string;
}

function Progress({ meeting, fraction }: { meeting: Meeting; fraction: number }): ReactElement {
  const [away] = useAway(meeting);
  return (
    <JobRow
      label={away ? `Reconnecting to ${away.name}…` : 'Copying'}
      fraction={fraction}
      onCancel={() => meeting.end()}
    />
  );
}

const cancelButton = (meeting: Meeting): ReactElement => (
  <Button grow label="Cancel" onPress={() => meeting.end()} />
);

function Choosing({ engine, meeting, other }: Props<OldPhone>): ReactElement {
  const { tools, chosen, fields, take } = useSelection();
  const send = (): Promise<void> => take().then((contents) => contents && engine.offer(contents));
  return (
    <Screen
      title={title}
      footer={
        <Across>
          {cancelButton(meeting)}
          <Button grow kind="primary" label="Send" disabled={chosen.length === 0} onPress={send} />
        </Across>
      }
    >
      {tools ? (
        <Headline title={amountOf(chosen)} detail={`To ${other}. This phone keeps its own copy.`} />
      ) : (
        <Loading />
      )}
      {tools && fields}
    </Screen>
  );
}

function Sending(props: Props<OldPhone>): ReactElement {
  const { engine, meeting, other } = props;
  const { offered, fraction } = useObserved(engine.state);
  if (!offered) return <Choosing {...props} />;
  return fraction === null ? (
    <Screen title={title} footer={cancelButton(meeting)}>
      <EmptyState
        icon={icon}
        title={`Waiting for ${other}…`}
        message="Choose there what to copy."
      />
    </Screen>
  ) : (
    <Screen title={title} footer={<Progress {...{ meeting, fraction }} />}>
      <EmptyState
        icon={icon}
        title={`Copying to ${other}`}
        message="Keep both phones on this Wi-Fi. If it drops, the copy carries on when it returns."
      />
    </Screen>
  );
}

function Receiving({ engine, meeting, other }: Props<NewPhone>): ReactElement {
  const { offered, fraction } = useObserved(engine.state);
  return offered ? (
    <RestoreForm
      title={title}
      action="Copy to this phone"
      contents={offered}
      progress={fraction === null ? null : <Progress {...{ meeting, fraction }} />}
      onRestore={(choices) => engine.copy(offered, choices)}
    />
  ) : (
    <Screen title={title} footer={cancelButton(meeting)}>
      <EmptyState
        icon={icon}
        title={`Waiting for ${other}…`}
        message="Choose there what to send."
      />
    </Screen>
  );
}

function Start({ live, start }: Controls): ReactElement {
  return (
    <Lobby
      mode={moveMode}
      live={live}
      title="Which phone is this?"
      message="The old phone keeps its data. If a move was cut short, start it again: only what is missing is copied."
    >
      <Button grow label="The new one" onPress={() => start('new')} />
      <Button grow kind="primary" label="The old one" onPress={() => start('old')} />
    </Lobby>
  );
}

function Begun({ live, start }: Controls & { live: Live<OldPhone | NewPhone> }): ReactElement {
  const { engine, meeting, state } = live;
  const { counts } = useObserved<MoveState>(engine.state);
  const isOld = engine instanceof OldPhone;
  if (counts)
    return (
      <Counts
        title={title}
        detail={isOld ? 'To the new phone' : 'From the old phone'}
        counts={counts}
      />
    );
  if (!isUnderWay(live)) return <Start {...{ live, start }} />;
  const other = state.members[0]?.name ?? '';
  return isOld ? (
    <Sending {...{ engine, meeting, other }} />
  ) : (
    <Receiving {...{ engine, meeting, other }} />
  );
}

export function MoveScreen(): ReactElement {
  const { live, start } = useLiveMode(move);
  return live ? <Begun {...{ live, start }} /> : <Start {...{ live, start }} />;
}
