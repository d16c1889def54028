import { Signal } from '@toolkit/link/observable';
import type { Size } from '@/core/images/pixels';
import type { Wheel } from '@/device/keys';
import { ObservableValue } from '@toolkit/link/observable';
import { boxAround, boxOf, overlap, UNIT, type Box, type Point } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import type { Sample } from '../ink/StrokeBuilder';
import type { Symmetry } from '../ink/symmetry';
import { Touches, type Action } from '../input/Touches';
import { KINDS } from '../sketch/kinds';
import type { OpenDrawing } from '../sketch/OpenDrawing';
import type { Content, Edit } from '../sketch/Sketch';
import { dragged, fitted, inView, OVERSCAN, toPaper, type Camera } from './camera';
import { erase, type EraserTool } from './erasing';
import { drawFigure, drawStroke, type FigureTool, type PenTool } from './inking';
import { lasso } from './selecting';
import { QUICK_TO_DRAW, EditorState } from './EditorState';

export type Tool = PenTool | FigureTool | EraserTool | { kind: 'lasso' };

const NO_ACTION: Action = { move() {}, finish() {}, withdraw() {} };
const REST_MS = 150;
/** The points that the floating controls take from the canvas. */
const CONTROLS: Size = { width: 48, height: 300 };
const FIT_ZOOM = 3;
const WHEEL_TO_DOUBLE = 350;

function thingsIn({ marks, setup }: Content): readonly { box: Box }[] {
  return setup.photo ? [setup.photo, ...marks] : marks;
}

/** Whether there is a drawing, and none of it in view. */
export function isOutOfSight(content: Content, camera: Camera): boolean {
  const [things, view] = [thingsIn(content), inView(camera)];
  return camera.width > 0 && things.length > 0 && !things.some(({ box }) => overlap(view, box));
}

/** A drawing on screen: turns touches into edits, and holds the camera. */
export class DrawingEditor extends EditorState {
  /** Follows the fingers. */
  readonly camera: ObservableValue<Camera>;
  /** What the ink was last drawn for. In between, that picture is only moved and stretched. */
  readonly restingCamera: ObservableValue<Camera>;
  /** Shown in place of the drawing, which then takes no edits. */
  readonly playing = new ObservableValue<readonly Mark[] | null>(null);
  readonly page?: Box;
  readonly fingerRefused = new Signal();
  readonly touches = new Touches({
    begin: (sample) => this.begin(sample),
    drag: (from, to, factor) => this.drag(from, to, factor),
    release: () => this.rest(),
    tap: (fingers) => {
      if (fingers === 2) this.undo();
      if (fingers === 3) this.redo();
    },
    refuse: () => this.fingerRefused.emit(),
  });
  private tool?: Tool;
  private restTimer?: ReturnType<typeof setTimeout>;

  constructor(readonly drawing: OpenDrawing) {
    super(drawing.sketch);
    const { kind, symmetry, camera = { x: 0, y: 0, zoom: 1 } } = drawing.record();
    this.symmetry.set(symmetry ?? null);
    this.page = KINDS[kind].page;
    this.camera = new ObservableValue({ ...camera, width: 0, height: 0 });
    this.restingCamera = new ObservableValue(this.camera.get());
  }

  /** The paper units in a point of the screen. */
  pixel(): number {
    return UNIT / this.camera.get().zoom;
  }

  pickUp(tool: Tool): void {
    this.tool = tool;
    if (tool.kind !== 'lasso') this.selection.set([]);
  }

  /** Its centre stays put for as long as that is in view, so that a mandala can be taken up again. */
  setSymmetry(change: Omit<Symmetry, 'centre'> & Partial<Symmetry>): void {
    const camera = this.camera.get();
    const last = this.symmetry.get()?.centre;
    const { x, y } = last && overlap(inView(camera), boxOf([last])) ? last : camera;
    const symmetry = { centre: { x, y }, ...change };
    this.symmetry.set(symmetry);
    this.drawing.note({ symmetry });
  }

  /** The middle of the view stays where it is, as when the phone is turned. */
  resize({ width, height }: Size): void {
    const before = this.camera.get();
    if (!width || !height || (width === before.width && height === before.height)) return;
    this.touches.interrupt();
    const camera = { ...before, width, height };
    this.look(this.page ? fitted(camera, this.page) : camera);
    if (!before.width && isOutOfSight(this.sketch.content.get(), camera)) this.fit();
  }

  fit(): void {
    if (this.page) return;
    const camera = this.camera.get();
    const things = thingsIn(this.sketch.content.get());
    const room = {
      width: camera.width - CONTROLS.width,
      height: Math.max(camera.height - CONTROLS.height, camera.height / 2),
    };
    const home = { ...camera, x: 0, y: 0, zoom: 1 };
    this.look(things.length > 0 ? fitted(camera, boxAround(things), room, FIT_ZOOM) : home);
  }

  actualSize(): void {
    this.look({ ...this.camera.get(), zoom: 1 });
  }

  drag(from: Point, to: Point, factor: number): void {
    if (this.page) return;
    const camera = dragged(this.camera.get(), from, to, factor);
    this.camera.set(camera);
    const [drawn, seen] = [inView(this.restingCamera.get(), OVERSCAN), inView(camera)];
    const bare =
      seen.left < drawn.left ||
      seen.top < drawn.top ||
      seen.right > drawn.right ||
      seen.bottom > drawn.bottom;
    if (bare && this.sketch.content.get().marks.length <= QUICK_TO_DRAW) return this.rest();
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => this.rest(), REST_MS);
  }

  /** Zooms about the pointer. Sideways, or with Shift, it pans. */
  turnWheel({ x, y, dx, dy, shift }: Wheel): void {
    if (shift || Math.abs(dx) > Math.abs(dy)) this.drag({ x, y }, { x: x - dx, y: y - dy }, 1);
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

  /** Keeps any stroke in progress, and stops the timers. */
  putDown(): void {
    this.touches.interrupt();
    this.rest();
  }

  private step(change: () => Edit | undefined): void {
    if (this.playing.get()) return;
    this.touches.interrupt();
    this.selection.set([]);
    const place = this.sketch.content.get().setup.frames.indexOf(this.frame.get());
    const edit = change();
    // Turns to the frame that changed, so that no undo goes unseen.
    const { frames } = this.sketch.content.get().setup;
    const wanted = (edit?.add?.[0] ?? edit?.remove?.[0])?.frame ?? this.frame.get();
    this.frame.set(
      frames.includes(wanted) ? wanted : (frames[Math.max(0, place - 1)] ?? frames[0]!),
    );
  }

  private look(camera: Camera): void {
    this.camera.set(camera);
    this.rest();
  }

  private rest(): void {
    clearTimeout(this.restTimer);
    this.restingCamera.set(this.camera.get());
    const { x, y, zoom } = this.camera.get();
    this.drawing.note({ camera: { x, y, zoom } });
  }

  private begin(sample: Sample): Action {
    this.rest();
    const onPaper = (at: Sample): Sample => ({ ...at, ...toPaper(this.camera.get(), at) });
    const action = this.actionFrom(onPaper(sample));
    return { ...action, move: (at) => action.move(onPaper(at)) };
  }

  private actionFrom(first: Sample): Action {
    const { tool } = this;
    if (!tool || this.playing.get()) return NO_ACTION;
    switch (tool.kind) {
      case 'pen':
        return drawStroke(this, tool, first, this.pixel(), this.symmetry.get());
      case 'eraser':
        return erase(this, tool, first, this.pixel());
      case 'lasso':
        return lasso(this, first, this.pixel());
      default:
        return drawFigure(this, tool, first);
    }
  }
}
