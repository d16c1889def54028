import type { FoundCode } from '@/device/codes/types';

/** The aimed code keeps its place through blurred frames for this long. */
const KEEP_SECONDS = 1;
/** It counts as new again once it has been out of sight this long. */
const FORGET_SECONDS = 3;

const reachOf = ({ offset }: FoundCode): number => Math.max(Math.abs(offset.x), Math.abs(offset.y));

/** Follows which of the codes in view the user means: the one nearest the middle. */
export class Aim {
  private last?: { code: FoundCode; time: number };

  /** The aimed code, if it is a new one. `boxSide` is that of the box on screen, in the frame's pixels. */
  newCodeAmong(codes: FoundCode[], time: number, boxSide: number): FoundCode | null {
    const { last } = this;
    // A first code counts anywhere in view. Only one inside the box replaces it.
    const [code] = codes
      .filter((each) => !last || each.text === last.code.text || reachOf(each) <= boxSide / 2)
      .sort((a, b) => reachOf(a) - reachOf(b));
    if (!code) return null;
    const unseenFor = Math.abs(time - (last?.time ?? Infinity));
    const same = code.text === last?.code.text;
    if (last && !same && unseenFor < KEEP_SECONDS && reachOf(code) >= reachOf(last.code))
      return null;
    this.last = { code, time };
    return same && unseenFor < FORGET_SECONDS ? null : code;
  }
}
