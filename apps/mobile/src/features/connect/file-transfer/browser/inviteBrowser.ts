import { guestPage } from '@toolkit/browser-guest';
import type { Link, Visitor } from '@toolkit/link';
import { askAboutEach } from '@/runtime/connection/askAboutEach';
import { loadLink } from '@/runtime/connection/loadLink';
import { askToConfirm } from '@/ui/dialogs';

let isAsking = false;

async function askAbout(
  { browsers }: Link,
  { id, name }: Visitor,
  signal: AbortSignal,
): Promise<void> {
  const isAdmitted = await askToConfirm({
    title: `Let in ${name}?`,
    message:
      'Check that their page shows this name. It gets only the files and text that you send it.',
    confirm: 'Let in',
    cancel: 'Refuse',
    signal,
  });
  if (!signal.aborted) browsers.answer(id, isAdmitted);
}

export async function inviteBrowser(): Promise<void> {
  const link = await loadLink();
  if (!isAsking)
    askAboutEach(
      link.browsers.visitors,
      ({ id }) => id,
      (visitor, signal) => askAbout(link, visitor, signal),
    );
  isAsking = true;
  await link.host();
  link.browsers.invite(guestPage());
}
