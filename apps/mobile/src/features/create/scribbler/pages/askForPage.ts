import { askForText } from '@/ui/dialogs';

/** Asks for a number from 1 to `count`, and gives that page's index. Undefined if the user gave up. */
export async function askForPage(
  question: { title: string; label: string; confirm: string },
  count: number,
): Promise<number | undefined> {
  const answer = await askForText({
    ...question,
    keyboardType: 'number-pad',
    check: (text) =>
      /^\d+$/.test(text) && +text >= 1 && +text <= count ? undefined : `Use 1 to ${count}`,
  });
  return answer ? Number(answer) - 1 : undefined;
}
