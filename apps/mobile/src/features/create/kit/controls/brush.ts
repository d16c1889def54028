import * as v from 'valibot';
import { definePreference, type Preference } from '@/records/preferences';
import type { IconName } from '@/ui/display/Icon';
import type { Tool } from '../editor/DrawingEditor';
import type { EraserTool } from '../editor/erasing';
import { ColorSchema } from '../sketch/packing';
import { BLACK_INK } from '../sketch/paper';

export const TOOLS = {
  pen: { label: 'Pen', icon: 'mc:fountain-pen-tip', sized: 'pen' },
  marker: { label: 'Marker', icon: 'mc:grease-pencil', sized: 'marker' },
  highlighter: { label: 'Highlighter', icon: 'mc:marker', sized: 'highlighter' },
  brush: { label: 'Brush', icon: 'mc:brush', sized: 'marker' },
  line: { label: 'Line', icon: 'mc:slash-forward', sized: 'marker' },
  rectangle: { label: 'Filled rectangle', icon: 'mc:square', sized: null },
  ellipse: { label: 'Filled ellipse', icon: 'mc:circle', sized: null },
  eraser: { label: 'Eraser', icon: 'mc:eraser', sized: 'eraser' },
  lasso: { label: 'Lasso', icon: 'mc:lasso', sized: null },
} as const satisfies Record<string, { label: string; icon: IconName; sized: string | null }>;

export type ToolName = keyof typeof TOOLS;

/** The least and greatest width, in points. */
export const SIZES = {
  pen: [1, 24],
  marker: [1, 64],
  highlighter: [6, 64],
  eraser: [4, 96],
} as const;

export const PALETTE = {
  Black: BLACK_INK,
  Grey: '#7b8190',
  White: '#ffffff',
  Brown: '#8a5a3c',
  Red: '#e4564a',
  Orange: '#f28c33',
  Yellow: '#f5c542',
  Lime: '#9ccc3c',
  Green: '#1f9d6b',
  Teal: '#17a9b5',
  Blue: '#2f7fe8',
  Indigo: '#4c3fcb',
  Purple: '#a04fd6',
  Pink: '#ee6fae',
};

export function colorName(color: string): string {
  return Object.entries(PALETTE).find(([, value]) => value === color)?.[0] ?? color;
}

const BrushSchema = v.object({
  tool: v.picklist(Object.keys(TOOLS) as ToolName[]),
  sizes: v.object({
    pen: v.number(),
    marker: v.number(),
    highlighter: v.number(),
    eraser: v.number(),
  }),
  color: ColorSchema,
  highlightColor: ColorSchema,
  recent: v.array(ColorSchema),
  smoothing: v.number(),
  wholeStrokes: v.boolean(),
});

/** The tool in hand and its settings. */
export type Brush = v.InferOutput<typeof BrushSchema>;

export function defineBrush(id: string, tool: ToolName): Preference<Brush> {
  return definePreference(`${id}.brush`, BrushSchema, {
    tool,
    sizes: { pen: 3, marker: 8, highlighter: 22, eraser: 24 },
    color: BLACK_INK,
    highlightColor: PALETTE.Yellow,
    recent: [BLACK_INK, PALETTE.Indigo, PALETTE.Red, PALETTE.Yellow, PALETTE.Green],
    smoothing: 0.3,
    wholeStrokes: false,
  });
}

export const colorOf = (brush: Brush): string =>
  brush.tool === 'highlighter' ? brush.highlightColor : brush.color;

export function withColor(brush: Brush, color: string): Brush {
  return brush.tool === 'highlighter' ? { ...brush, highlightColor: color } : { ...brush, color };
}

const RECENT_KEPT = 7;
/** The dock always shows this many. They keep their places, so that a thumb learns them. */
const RECENT_FIXED = 3;

export function remembering(brush: Brush, color: string): Brush {
  if (brush.recent.slice(0, RECENT_FIXED).includes(color)) return brush;
  const others = brush.recent.filter((other) => other !== color);
  return { ...brush, recent: [color, ...others].slice(0, RECENT_KEPT) };
}

export function eraserOf({ sizes, wholeStrokes }: Brush): EraserTool {
  return { kind: 'eraser', size: sizes.eraser, wholeStrokes };
}

export function toolOf(brush: Brush, onSnap?: () => void): Tool {
  const { tool, sizes, smoothing } = brush;
  const size = sizes[TOOLS[tool].sized ?? 'marker'];
  const ink = { color: colorOf(brush), highlight: tool === 'highlighter', size };
  switch (tool) {
    case 'eraser':
      return eraserOf(brush);
    case 'lasso':
      return { kind: tool };
    case 'line':
    case 'rectangle':
    case 'ellipse':
      return { kind: tool, ...ink };
    default:
      return { kind: 'pen', ...ink, varies: tool === 'pen', smoothing, onSnap };
  }
}
