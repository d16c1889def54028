import { parseNumber, type NumberRules, type ParsedNumber } from '@/core/numbers/parseNumber';
import { decimalMark } from '@/device/locale';
import { askForText, type TextQuestion } from '.';

/** Undefined when the user closes the sheet. `problemWith` can refuse a number that the rules allow. */
export async function askForNumber(
  question: Omit<TextQuestion, 'check'>,
  rules: NumberRules,
  problemWith?: (value: number) => string | undefined,
): Promise<number | undefined> {
  const parse = (text = ''): ParsedNumber => parseNumber(text, decimalMark(), rules);
  const answer = parse(
    await askForText({
      confirm: 'Save',
      // The number pads of iOS have no minus key.
      keyboardType: (rules.min ?? rules.above ?? -1) < 0 ? undefined : 'decimal-pad',
      ...question,
      check(text) {
        const parsed = parse(text);
        return parsed.ok ? problemWith?.(parsed.value) : parsed.message;
      },
    }),
  );
  return answer.ok ? answer.value : undefined;
}
