import { ObservableValue, Signal, type Observable } from '@toolkit/link/observable';
import type { Size } from '@/core/images/pixels';
import { boxOf, contains, overlap, UNIT, type Box, type Point } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import type { Sample } from '../ink/StrokeBuilder';
import type { Symmetry } from '../ink/symmetry';
import { Touches, type Action, type Contact, type Phase } from '../input/Touches';
import type { WheelTurn } from '../input/types';
import type { Page } from '../sketch/content';
import { KINDS } from '../sketch/kinds';
import { pageAt, placeOf, type PlacedPage } from '../sketch/layout';
import type { OpenDrawing } from '../sketch/OpenDrawing';
import { dragged, fitted, inView, OVERSCAN, seenFrom, toPaper, type Camera } from './camera';
import { EditorState, frameIds, QUICK_TO_DRAW } from './EditorState';
import { erase, type EraserTool } from './erasing';
import { isOutOfSight, leastZoom, onPages, showingAll, showingPage, widthZoom } from './framing';
import { glide } from './glide';
import { drawFigure, drawStroke, REDACTOR, type FigureTool, type PenTool } from './inking';
import { dragSelection, lasso, unlessTap } from './selecting';
import type { WetInk } from './wetInk';

export type Tool = PenTool | FigureTool | EraserTool | { kind: 'lasso' };

const NO_ACTION: Action = { move() {}, finish() {}, withdraw() {} };
const PINCHED = 0.25;
const REST_MS = 150;
const WHEEL_TO_DOUBLE = 350;

/** A drawing on screen: turns touches into edits, and holds the camera. */
export class DrawingEditor extends EditorState {
  /** Follows the fingers. In a notebook it looks at the whole column of pages. */
  readonly camera: ObservableValue<Camera>;
  /** What the ink was last drawn for. In between, that picture is only moved and stretched. */
  readonly restingCamera: ObservableValue<Camera>;
  /** Shown in place of the drawing, which then takes no edits. */
  readonly playing = new ObservableValue<readonly Mark[] | null>(null);
  /** The strokes that other people have in progress. */
  readonly othersWet = new ObservableValue<
    readonly { frame: number; wet: Observable<WetInk | null> }[]
  >([]);
  /** While true, a drag makes a redaction whatever the tool. */
  readonly redacting = new ObservableValue(false);
  /** The one size of its tool's paper, if it has one. */
  readonly page?: Box;
  readonly fingerRefused = new Signal();
  /** The user has touched or moved the paper. */
  readonly handled = new Signal();
  readonly touches = new Touches({
    begin: (contact) => this.begin(contact),
    drag: (from, to, factor) => this.drag(from, to, factor),
    release: (speed) => this.release(speed),
    tap: (fingers) => {
      if (fingers === 2) this.undo();
      if (fingers === 3) this.redo();
    },
    refuse: () => this.fingerRefused.emit(),
  });
  private tool?: Tool;
  private eraserEnd?: EraserTool;
  private restTimer?: ReturnType<typeof setTimeout>;
  /** Touches that came before the canvas knew its size, and so where they were. */
  private readonly early: [Phase, Contact][] = [];
  /** A page may be chosen in the overview before the canvas knows its size. */
  private turnedTo?: number;
  private stopGliding?: () => void;
  /** When the last pointer landed, which tells a pinch from a pan. */
  private zoomAtTouch = 1;
  private frames: readonly number[];

  constructor(readonly drawing: OpenDrawing) {
    super(drawing.sketch);
    const { kind, symmetry, camera = { x: 0, y: 0, zoom: 1 } } = drawing.record();
    this.symmetry.set(symmetry ?? null);
    this.page = KINDS[kind].page;
    this.camera = new ObservableValue({ ...camera, width: 0, height: 0 });
    this.restingCamera = new ObservableValue(this.camera.get());
    this.frames = frameIds(this.sketch.content.get());
    this.handled.subscribe(() => this.stopGliding?.());
    this.sketch.changed.subscribe((_, from) => {
      this.keepFrame();
      if (from !== undefined) this.keepSelection();
    });
  }

  /** The paper units in a point of the screen. */
  pixel(): number {
    return UNIT / this.camera.get().zoom;
  }

  /** The camera, measured from the corner of the page in use. */
  view(): Camera {
    return seenFrom(this.pageInUse()?.box, this.camera.get());
  }

  /** `eraserEnd` is what the other end of a pen does. */
  pickUp(tool: Tool, eraserEnd?: EraserTool): void {
    if (tool.kind !== 'lasso' && tool.kind !== this.tool?.kind) this.selection.set([]);
    this.tool = tool;
    this.eraserEnd = eraserEnd;
  }

  touch(phase: Phase, contact: Contact): void {
    if (phase === 'down') {
      this.handled.emit();
      this.zoomAtTouch = this.camera.get().zoom;
    }
    if (this.camera.get().width > 0) this.touches.handle(phase, contact);
    else this.early.push([phase, contact]);
  }

  /** Its centre stays put for as long as that is in view, so that a mandala can be taken up again. */
  setSymmetry(change: Omit<Symmetry, 'centre'> & Partial<Symmetry>): void {
    const view = this.view();
    const last = this.symmetry.get()?.centre;
    const { x, y } = last && overlap(inView(view), boxOf([last])) ? last : view;
    const symmetry = { centre: { x, y }, ...change };
    this.symmetry.set(symmetry);
    this.drawing.note({ symmetry });
    this.drawing.saveNoted();
  }

  /** The middle of the view stays where it is, as when the phone is turned. */
  resize({ width, height }: Size): void {
    const before = this.camera.get();
    if (!width || !height || (width === before.width && height === before.height)) return;
    this.touches.interrupt();
    const paged = this.pages().length > 0;
    const zoom = paged && before.width ? (before.zoom * width) / before.width : before.zoom;
    const camera = { ...before, width, height, zoom };
    if (this.page) this.look(fitted(camera, this.page));
    else if (before.width) this.look(camera);
    else this.showFirstView(camera);
    for (const [phase, contact] of this.early.splice(0)) this.touch(phase, contact);
  }

  /** Shows the whole drawing, or the whole width of the page in use. */
  fit(): void {
    this.handled.emit();
    const [camera, place] = [this.camera.get(), this.pageInUse()];
    if (place) this.look({ ...camera, x: 0, zoom: widthZoom(camera, place.box) });
    else this.showFrame(this.frame.get());
  }

  turnTo(pageId: number): void {
    this.handled.emit();
    this.selection.set([]);
    this.turnedTo = pageId;
    this.showFrame(pageId);
  }

  actualSize(): void {
    this.handled.emit();
    this.look({ ...this.camera.get(), zoom: 1 });
  }

  drag(from: Point, to: Point, factor: number): void {
    const camera = this.camera.get();
    this.handled.emit();
    if (!this.page) this.moveTo(dragged(camera, from, to, factor, leastZoom(camera, this.pages())));
  }

  /** One step of a movement: the ink is drawn again only when the view leaves it, or rests. */
  moveTo(wanted: Camera): void {
    const camera = onPages(wanted, this.pages());
    this.camera.set(camera);
    const bare = !contains(inView(this.restingCamera.get(), OVERSCAN), inView(camera));
    if (bare && this.marks().length <= QUICK_TO_DRAW) return this.rest();
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => this.rest(), REST_MS);
  }

  /** Zooms about the pointer, or scrolls a notebook. Sideways, or with Shift, it pans. */
  turnWheel({ x, y, dx, dy, shift, control }: WheelTurn): void {
    const pans = shift || Math.abs(dx) > Math.abs(dy) || (this.pages().length > 0 && !control);
    if (pans) this.drag({ x, y }, { x: x - dx, y: y - dy }, 1);
    else this.drag({ x, y }, { x, y }, 2 ** (-dy / WHEEL_TO_DOUBLE));
  }

  undo(): void {
    this.step(() => this.sketch.undo());
  }

  redo(): void {
    this.step(() => this.sketch.redo());
  }

  clear(): void {
    this.step(() => void this.sketch.edit({ remove: this.marks() }));
  }

  /** Keeps any stroke in progress and the place on the paper, and stops the timers. */
  putDown(): void {
    this.stopGliding?.();
    this.touches.interrupt();
    this.rest();
    this.drawing.saveNoted();
  }

  private pages(): readonly Page[] {
    return this.sketch.content.get().pages;
  }

  private pageInUse(): PlacedPage | undefined {
    return placeOf(this.pages(), this.frame.get());
  }

  private showFirstView(camera: Camera): void {
    const isFramed =
      this.drawing.record().camera && !isOutOfSight(this.sketch.content.get(), camera);
    if (isFramed && this.turnedTo === undefined) this.look(camera);
    else this.showFrame(this.turnedTo ?? this.frames[0]!, camera);
  }

  private showFrame(id: number, camera = this.camera.get()): void {
    const place = placeOf(this.pages(), id);
    if (!this.page && camera.width > 0) {
      this.look(
        place ? showingPage(camera, place.box) : showingAll(camera, this.sketch.content.get()),
      );
    }
    this.frame.set(id);
  }

  /** Turns to the frame that changed, so that no undo goes unseen. */
  private step(change: () => number | undefined): void {
    if (this.playing.get()) return;
    this.touches.interrupt();
    this.selection.set([]);
    const changed = change();
    if (changed === undefined || !this.frames.includes(changed)) return;
    const box = placeOf(this.pages(), changed)?.box;
    if (box && !overlap(inView(this.camera.get()), box)) this.turnTo(changed);
    else this.frame.set(changed);
  }

  /** When the frame in use is gone, the one before it takes its place. */
  private keepFrame(): void {
    const place = this.frames.indexOf(this.frame.get());
    this.frames = frameIds(this.sketch.content.get());
    if (this.frames.includes(this.frame.get())) return;
    this.showFrame(this.frames[Math.max(0, place - 1)] ?? this.frames[0]!);
  }

  /** Someone else may have moved or erased what is selected. */
  private keepSelection(): void {
    const selected = this.selection.get();
    const now = selected.flatMap(({ id }) => this.sketch.replica.mark(id) ?? []);
    if (selected.every((mark, at) => mark === now[at])) return;
    this.selection.set(now.filter(({ frame }) => frame === this.frame.get()));
  }

  private release(speed = 0): void {
    this.rest();
    const pinched = Math.abs(this.camera.get().zoom / this.zoomAtTouch - 1) > PINCHED;
    if (pinched || this.pages().length === 0) return;
    this.stopGliding = glide(speed, (points) => {
      const camera = this.camera.get();
      this.moveTo({ ...camera, y: camera.y - points * this.pixel() });
    });
  }

  private look(camera: Camera): void {
    this.camera.set(onPages(camera, this.pages()));
    this.rest();
  }

  private rest(): void {
    clearTimeout(this.restTimer);
    const camera = this.camera.get();
    if (camera === this.restingCamera.get()) return;
    this.restingCamera.set(camera);
    const { x, y, zoom } = camera;
    this.drawing.note({ camera: { x, y, zoom } });
    if (this.selection.get().length === 0 && !this.playing.get() && !this.touches.isDrawing()) {
      this.usePageAt(y);
    }
  }

  private usePageAt(y: number): void {
    const place = pageAt(this.pages(), y);
    if (place) this.frame.set(place.page.id);
  }

  private begin(contact: Contact): Action {
    if (this.playing.get()) return NO_ACTION;
    this.rest();
    const onPaper = (at: Sample): Sample => ({ ...at, ...toPaper(this.view(), at) });
    let action = contact.eraser ? undefined : dragSelection(this, onPaper(contact), this.pixel());
    if (!action) {
      const deselects = this.selection.get().length > 0;
      if (deselects) this.selection.set([]);
      this.usePageAt(toPaper(this.camera.get(), contact).y);
      const tool = contact.eraser ? this.eraserEnd : this.redacting.get() ? REDACTOR : this.tool;
      action = this.actionOf(tool, onPaper(contact));
      if (deselects && tool?.kind !== 'lasso')
        action = unlessTap(action, onPaper(contact), this.pixel());
    }
    const { move } = action;
    return { ...action, move: (at) => move(onPaper(at)) };
  }

  private actionOf(tool: Tool | undefined, first: Sample): Action {
    if (!tool) return NO_ACTION;
    switch (tool.kind) {
      case 'pen':
        return drawStroke(this, tool, first, this.pixel(), this.symmetry.get());
      case 'eraser':
        return erase(this, tool, first, this.pixel());
      case 'lasso':
        return lasso(this, first, this.pixel());
      default:
        return drawFigure(this, tool, first, this.pixel());
    }
  }
}

const editors = new WeakMap<OpenDrawing, DrawingEditor>();

/** The one editor of an open drawing, which all its screens share. */
export function editorOf(drawing: OpenDrawing): DrawingEditor {
  let editor = editors.get(drawing);
  if (!editor) editors.set(drawing, (editor = new DrawingEditor(drawing)));
  return editor;
}
