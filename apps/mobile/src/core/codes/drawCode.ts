import { UserError } from '../errors';
import type { Size } from '../images/pixels';
import { CODE_TYPES, TOO_LONG, type CodeType, type CodeTypeName } from './codeTypes';

export interface CodeDrawing extends Size {
  /** Black on white, with the quiet margin that scanners need. */
  svg: string;
}

/** Marks the bytes as UTF-8. Without it, scanners read them as Latin-1 or guess. */
const UTF8_MARK = '^ECI000026';

/** More than a QR code holds at the usual error correction. */
const isLong = (text: string): boolean => new TextEncoder().encode(text).length > 2300;

/** Throws a `UserError` that says why, if the type cannot hold the text. */
export async function drawCode(typed: string, type: CodeTypeName): Promise<CodeDrawing> {
  const { encoder, bars, numeric, refuse }: CodeType = CODE_TYPES[type];
  const line = bars ? typed.replace(/[\r\n]+$/, '') : typed;
  const text = numeric ? line.replace(/[\s-]/g, '') : line;
  const reason = refuse(text);
  if (reason) throw new UserError(reason);
  const encoders = await import('./encoders.treeShaken');
  const marked = /[\u0080-\uffff]/.test(text);
  const options = {
    bcid: encoder,
    text: marked ? UTF8_MARK + text.replaceAll('^', '^^') : text,
    ...(marked && { parsefnc: true }),
    ...(bars && { includetext: true, height: 18 }),
    ...(type === 'QR' && isLong(text) && { eclevel: 'L' }),
    scale: 2,
    paddingwidth: bars ? 12 : 8,
    paddingheight: 8,
    backgroundcolor: 'FFFFFF',
  };
  let svg: string;
  try {
    svg = encoders[encoder](options, encoders.drawingSVG());
  } catch (error) {
    const tooLong = /too ?long|too ?much|NoValidSymbol|insufficient|exceed/i.test(String(error));
    throw new UserError(tooLong ? TOO_LONG : 'This type cannot hold this text.');
  }
  const [, width, height] = /viewBox="0 0 (\d+) (\d+)"/.exec(svg) ?? [];
  return { svg, width: Number(width), height: Number(height) };
}
