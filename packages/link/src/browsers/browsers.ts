import { LinkError } from '../errors';
import { Derived } from '../observable';
import type { SessionManager } from '../session/sessionManager';
import type { Browsers } from './types';

/** Follows whichever host the session has at the moment. */
export function browsersOf(sessions: SessionManager): Browsers {
  const invitation = new Derived(() => sessions.host?.browserInvitation() ?? null);
  const visitors = new Derived(() => sessions.host?.browsers?.visitors() ?? []);
  sessions.session.subscribe(() => {
    invitation.changed();
    visitors.changed();
  });
  return {
    invitation,
    visitors,
    invite(page) {
      if (!sessions.host?.invitation()) throw new LinkError('cannot-host');
      sessions.host.inviteBrowsers(page);
    },
    answer: (id, isAdmitted) => sessions.host?.browsers?.answer(id, isAdmitted),
    stop: () => sessions.host?.stopBrowsers(),
  };
}
