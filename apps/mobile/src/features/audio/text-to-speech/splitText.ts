export const MAX_CHARACTERS = 100_000;
/** Android refuses more than 4,000 at once, and smaller pieces give finer progress. */
const PIECE = 1000;

const BREAKS = [/[.!?…]["'”’)]*\s|[。！？।\n]/g, /[,;:]\s|[、，]/g, /\s/g];

/** The last sentence end in the piece's second half, else a comma, else a space. */
function cutOf(head: string): number {
  for (const pattern of BREAKS) {
    const last = [...head.matchAll(pattern)].at(-1);
    if (last && last.index >= head.length / 2) return last.index + last[0].length;
  }
  return /[\uD800-\uDBFF]$/.test(head) ? head.length - 1 : head.length;
}

export function splitText(text: string, limit = PIECE): string[] {
  const pieces: string[] = [];
  for (let at = 0; at < text.length;) {
    const head = text.slice(at, at + limit);
    const cut = at + limit < text.length ? cutOf(head) : head.length;
    pieces.push(head.slice(0, cut).trim());
    at += cut;
  }
  return pieces.filter(Boolean);
}
