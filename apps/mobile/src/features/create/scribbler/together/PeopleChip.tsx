import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { store } from '@/core/store';
import { invitablePeers } from '@/runtime/connection/meetings/modes';
import { coordinatorAtom } from '@/runtime/connection/meetings/state';
import { useSession } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { showMenu, type MenuItem } from '@/ui/dialogs';
import { useObserved } from '@/ui/hooks/useObserved';
import { useAway } from '@/widgets/live/InUse';
import type { Presence } from './Presence';

const LONGEST_NAME = 16;

const short = (name: string): string =>
  name.length > LONGEST_NAME ? `${[...name].slice(0, LONGEST_NAME - 1).join('')}…` : name;
const named = (names: string[]): string =>
  names.length === 1 ? short(names[0]!) : `${names.length} others`;

function useStatus({ meeting, editor, people, followed }: Presence): string {
  const names = useObserved(people).map(({ name }) => name);
  const away = useAway(meeting).map(({ name }) => name);
  const { awaited } = useObserved(meeting.state);
  const receiving = useObserved(editor.drawing.awaitedFiles).length > 0;
  const leader = useObserved(followed);
  if (away.length > 0) return `Reconnecting to ${named(away)}…`;
  if (names.length === 0)
    return awaited.length > 0 ? `Waiting for ${named(awaited)}…` : 'Nobody else is here';
  if (receiving) return 'Receiving…';
  return leader ? `Following ${short(leader.name)}` : `With ${named(names)}`;
}

/** Says who is on the drawing, and opens the menu to follow, invite or leave. */
export function PeopleChip({ presence }: { presence: Presence }): ReactElement {
  const { meeting } = presence;
  const { peers } = useSession();

  function showPeople(): Promise<void> {
    const following = presence.people.get().map((person): MenuItem =>
      person === presence.followed.get()
        ? {
            label: `Stop following ${person.name}`,
            icon: 'eye-off-outline',
            run: () => presence.followed.set(null),
          }
        : {
            label: `Follow ${person.name}`,
            icon: 'eye-outline',
            run: () => presence.follow(person.id),
          },
    );
    const inviting = invitablePeers(peers)
      .filter(({ id }) => !meeting.includes(id))
      .map(({ id, name }): MenuItem => ({
        label: `Invite ${name}`,
        icon: 'person-add-outline',
        run: () => store.get(coordinatorAtom)?.invite(meeting, id),
      }));
    return showMenu('Drawing together', [
      ...following,
      ...inviting,
      {
        label: meeting.isHost ? 'End for everyone' : 'Leave',
        detail: 'Everyone keeps a copy',
        icon: 'exit-outline',
        danger: true,
        run: () => meeting.end(),
      },
    ]);
  }

  return (
    <Button
      small
      icon="people-outline"
      label={useStatus(presence)}
      style={styles.chip}
      onPress={showPeople}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
