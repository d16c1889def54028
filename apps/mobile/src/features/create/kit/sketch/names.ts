export const LONGEST_NAME = 80;

const COPY_ENDING = / copy( \d+)?$/;
/** Room for " copy 999". */
const LONGEST_STEM = LONGEST_NAME - 9;

/** `wanted`, or that with the first number that makes it distinct. */
export function distinctName(wanted: string, taken: ReadonlySet<string>): string {
  let name = wanted;
  for (let number = 2; taken.has(name); number++) name = `${wanted} ${number}`;
  return name;
}

export const stemOf = (name: string): string => [...name].slice(0, LONGEST_STEM).join('').trim();

/** A copy of a copy is another copy of the first. */
export const copyName = (name: string): string => `${stemOf(name.replace(COPY_ENDING, ''))} copy`;

/** The name, and the ending that tells it from its copies, which a tile must not cut off. */
export function withEnding(name: string): [stem: string, ending: string] {
  const stem = name.replace(/( copy)?( \d+)?$/, '');
  return [stem, name.slice(stem.length)];
}
