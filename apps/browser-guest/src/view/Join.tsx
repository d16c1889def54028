/** @jsxImportSource preact */
import { parseCode } from '@toolkit/link/invitation';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { browserName } from '../link/browserName';
import { join, joining, link } from '../link/visit';
import { useObserved } from './useObserved';

export function Join(): VNode {
  const { isWaiting, problem } = useObserved(joining);
  const { error } = useObserved(link.session);
  const [typed, setTyped] = useState('');

  function submit(event: Event): void {
    event.preventDefault();
    const code = parseCode(typed);
    if (code) void join(code);
    else joining.update({ problem: 'The code has six digits.' });
  }

  if (isWaiting) {
    return (
      <section class="card lead" role="status">
        <p>Waiting for the host’s owner to let in</p>
        <p class="large">{browserName(link.deviceId)}</p>
        <progress aria-label="Waiting" />
      </section>
    );
  }
  return (
    <form class="card lead" onSubmit={submit}>
      <label for="code">Type the code that the host shows for browsers</label>
      <input
        id="code"
        class="large"
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        value={typed}
        onInput={(event) => setTyped(event.currentTarget.value)}
      />
      <p role="alert" class="danger">
        {problem ?? error?.message}
      </p>
      <button class="primary">Connect</button>
    </form>
  );
}
