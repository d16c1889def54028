/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { linkIn } from '@/core/links';
import { sendText, texts, type ShownText } from '../link/texts';
import { useObserved } from './useObserved';

/** Such a page has no clipboard API. */
function copy(shown: Element | null | undefined): boolean {
  if (shown) getSelection()?.selectAllChildren(shown);
  return document.execCommand('copy');
}

function TextRow({ text, status }: ShownText): VNode {
  const [isCopied, setIsCopied] = useState(false);
  const href = linkIn(text);
  return (
    <li>
      <div class="words">
        <p class="text" dir="auto">
          {text}
        </p>
        <small>{isCopied ? `${status} · Copied` : status}</small>
      </div>
      {href && (
        <a class="pill" href={href} target="_blank" rel="noreferrer">
          Open
        </a>
      )}
      <button
        class="pill"
        onClick={({ currentTarget }) =>
          setIsCopied(copy(currentTarget.parentElement?.querySelector('.text')))
        }
      >
        Copy
      </button>
    </li>
  );
}

export function Texts(): VNode | null {
  const all = useObserved(texts);
  if (all.length === 0) return null;
  return (
    <section>
      <h2>Text</h2>
      <ul class="card">
        {all.map((shown) => (
          <TextRow key={shown.id} {...shown} />
        ))}
      </ul>
    </section>
  );
}

export function TextForm({ hostId }: { hostId: string }): VNode {
  const [typed, setTyped] = useState('');

  function submit(event: Event): void {
    event.preventDefault();
    sendText(hostId, typed);
    setTyped('');
  }

  return (
    <form class="across" onSubmit={submit}>
      <textarea
        aria-label="Text or link"
        placeholder="Text or link"
        rows={1}
        value={typed}
        onInput={(event) => setTyped(event.currentTarget.value)}
      />
      <button class="pill" disabled={typed.trim() === ''}>
        Send text
      </button>
    </form>
  );
}
