import { UserError } from '../errors';
import type { Size } from '../images/pixels';
import { CODE_TYPES, TOO_LONG, type CodeTypeName } from './codeTypes';

export interface CodeDrawing extends Size {
  /** Black on white, with the quiet margin that scanners need. */
  svg: string;
}

/** Marks the bytes as UTF-8. Without it, scanners read them as Latin-1 or guess. */
const UTF8_MARK = '^ECI000026';

/** Throws a `UserError` that says why, if the type cannot hold the text. */
export async function drawCode(text: string, type: CodeTypeName): Promise<CodeDrawing> {
  const { encoder, bars, refuse } = CODE_TYPES[type];
  const reason = refuse(text);
  if (reason) throw new UserError(reason);
  const { toSVG } = await import('bwip-js/generic');
  const marked = /[\u0080-\uffff]/.test(text);
  let svg: string;
  try {
    svg = toSVG({
      bcid: encoder,
      text: marked ? UTF8_MARK + text.replaceAll('^', '^^') : text,
      ...(marked && { parsefnc: true }),
      ...(bars && { includetext: true, height: 18 }),
      scale: 2,
      paddingwidth: bars ? 12 : 8,
      paddingheight: 8,
      backgroundcolor: 'FFFFFF',
    });
  } catch (error) {
    const tooLong = /too ?long|too ?much|NoValidSymbol|insufficient|exceed/i.test(String(error));
    throw new UserError(tooLong ? TOO_LONG : 'This type cannot hold this text.');
  }
  const [, width, height] = /viewBox="0 0 (\d+) (\d+)"/.exec(svg) ?? [];
  return { svg, width: Number(width), height: Number(height) };
}
