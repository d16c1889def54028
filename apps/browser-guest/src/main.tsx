/** @jsxImportSource preact */
import { parseCode } from '@toolkit/link/invitation';
import { render } from 'preact';
import { onDropped } from '@/device/sources/dropped.web';
import { acceptTap } from '@/ui/controls/doubleTap';
import { downloaded, receivedLocations } from './files/downloads';
import { join, joining, link, sendFiles } from './link/visit';
import { Page } from './view/Page';

function joinByFragment(): void {
  const code = parseCode(location.hash.slice(1));
  const isFree = !joining.get().isWaiting && link.session.get().state !== 'connected';
  if (code && isFree) void join(code);
}

function holdsUnsavedFiles(): boolean {
  const { active, offered } = link.transfers.summary.get();
  return active + offered > 0 || receivedLocations().some((each) => !downloaded.get().has(each));
}

function dropSecondTap(event: MouseEvent): void {
  const tap = { x: event.clientX, y: event.clientY, atMs: event.timeStamp };
  if (event.detail === 0 || acceptTap(tap)) return;
  event.preventDefault();
  event.stopPropagation();
}

addEventListener('click', dropSecondTap, { capture: true });
addEventListener('hashchange', joinByFragment);
onDropped(
  (dropped) =>
    void dropped.then(
      ({ files }) => sendFiles(files),
      () => alert('What was dropped could not be read.'),
    ),
);
addEventListener('beforeunload', (event) => holdsUnsavedFiles() && event.preventDefault());
addEventListener('pagehide', () => void link.leave());

joinByFragment();
render(<Page />, document.body);
