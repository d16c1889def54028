import type { Peer } from '@toolkit/link';
import type { LinkEvent } from '@toolkit/link/events';
import { ObservableValue } from '@toolkit/link/observable';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { UNIT, whole, wholePoint } from '../../kit/ink/geometry';
import type { InkPoint } from '../../kit/ink/mark';
import { packSpine } from '../../kit/sketch/packing';
import * as events from './events';
import { Person, type PenStroke } from './Person';

/** Who else is on the drawing, their strokes in progress and their views. None of it is kept. */
export class Presence {
  readonly people = new ObservableValue<readonly Person[]>([]);
  /** Whose view this device shows, until its user draws or moves the paper. */
  readonly followed = new ObservableValue<Person | null>(null);
  private otherGuests: { id: string; name: string }[] = [];
  private sent: { spine?: readonly InkPoint[]; length: number } = { length: 0 };
  private canvasWidth = 0;

  /** `peers` gives the members that have this drawing open. */
  constructor(
    readonly meeting: Meeting,
    readonly editor: DrawingEditor,
    private readonly peers: () => Peer[],
  ) {
    this.hear(events.pen, (person, { stroke }) => {
      const { frame } = person;
      person.draw(stroke);
      if (person.frame !== frame) this.showStrokes();
    });
    this.hear(events.view, (person, view) => {
      person.view = view;
      if (person === this.followed.get()) this.showFollowed();
    });
    meeting.on(events.people, ({ people }) => {
      if (meeting.isHost) return;
      this.otherGuests = people;
      this.listPeople();
    });
    const subscriptions = [
      meeting.state.subscribe(() => this.listPeople()),
      editor.wet.subscribe(() => this.tell(events.pen, { stroke: this.unsentStroke() })),
      editor.restingCamera.subscribe(() => this.cameraRested()),
      editor.handled.subscribe(() => this.followed.set(null)),
    ];
    for (const stop of subscriptions) meeting.onEnd(stop);
    meeting.onEnd(() => this.listPeople());
    this.listPeople();
  }

  follow(id: string): void {
    this.followed.set(this.people.get().find((person) => person.id === id) ?? null);
    this.showFollowed();
  }

  /** Tells a peer that has joined, or is back, what live events would have. */
  catchUp(peer: Peer): void {
    this.tellView([peer]);
    if (!this.meeting.isHost) return;
    this.listPeople();
    for (const { id, view } of this.people.get()) {
      if (view && id !== peer.id) peer.send(events.view, { ...view, who: id });
    }
  }

  private tell<P>(event: LinkEvent<P>, payload: P, peers = this.peers()): void {
    for (const peer of peers) peer.send(event, payload);
  }

  /** Guests reach only the host, so it passes on what they say. */
  private hear<P extends { who?: string }>(
    event: LinkEvent<P>,
    listener: (person: Person, payload: P) => void,
  ): void {
    this.meeting.on(event, (payload, _, peer) => {
      const { isHost } = this.meeting;
      const who = isHost ? peer.id : (payload.who ?? peer.id);
      const person = this.people.get().find(({ id }) => id === who);
      if (!person || !this.peers().includes(peer)) return;
      if (isHost)
        this.tell(
          event,
          { ...payload, who },
          this.peers().filter((other) => other !== peer),
        );
      listener(person, payload);
    });
  }

  private listPeople(): void {
    const members = this.meeting
      .members()
      .map(({ id, status }) => ({ id, name: status.get().name }));
    const before = this.people.get();
    const people = [...members, ...(members.length > 0 ? this.otherGuests : [])].map(
      ({ id, name }) =>
        before.find((each) => each.id === id && each.name === name) ?? new Person(id, name),
    );
    for (const person of before) if (!people.includes(person)) person.hide();
    if (!people.some((person) => person === this.followed.get())) this.followed.set(null);
    this.people.set(people);
    this.showStrokes();
    for (const peer of this.meeting.isHost ? this.peers() : []) {
      peer.send(events.people, { people: members.filter(({ id }) => id !== peer.id) });
    }
  }

  private showStrokes(): void {
    this.editor.othersWet.set(this.people.get().map(({ frame, wet }) => ({ frame, wet })));
  }

  private unsentStroke(): PenStroke {
    const wet = this.editor.wet.get();
    if (!wet?.path) return null;
    const { spine, ahead, symmetry } = wet.path;
    const from = spine === this.sent.spine ? this.sent.length : 0;
    this.sent = { spine, length: spine.length };
    return {
      frame: this.editor.frame.get(),
      color: wet.color,
      highlight: wet.highlight,
      symmetry,
      from,
      spine: packSpine(spine.slice(from)),
      ahead: packSpine(ahead.map((point) => ({ ...wholePoint(point), r: whole(point.r), t: 0 }))),
    };
  }

  private tellView(peers?: Peer[]): void {
    const { x, y, width, zoom } = this.editor.restingCamera.get();
    if (width > 0) this.tell(events.view, { x, y, width: (width * UNIT) / zoom }, peers);
  }

  /** A follower tells nobody, or two who followed each other would never rest. */
  private cameraRested(): void {
    if (!this.followed.get()) this.tellView();
    else if (this.editor.camera.get().width !== this.canvasWidth) this.showFollowed();
  }

  private showFollowed(): void {
    const [view, camera] = [this.followed.get()?.view, this.editor.camera.get()];
    this.canvasWidth = camera.width;
    if (!view || camera.width === 0) return;
    this.editor.moveTo({
      ...camera,
      x: view.x,
      y: view.y,
      zoom: (camera.width * UNIT) / view.width,
    });
  }
}
