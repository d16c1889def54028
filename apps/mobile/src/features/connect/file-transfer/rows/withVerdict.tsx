import type { ReactElement } from 'react';
import { Text } from '@/ui/display/Text';
import type { Tone } from '@/ui/theme/palette';

export const withVerdict = (verdict: string, tone: Tone, detail: string): ReactElement => (
  <>
    <Text variant="helper" tone={tone}>
      {verdict}
    </Text>
    {` · ${detail}`}
  </>
);
