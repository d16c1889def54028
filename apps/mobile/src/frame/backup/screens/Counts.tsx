import type { ReactElement } from 'react';
import { counted } from '@/core/numbers/format';
import { goBack } from '@/ui/controls/BackButton';
import { Button } from '@/ui/controls/Button';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import type { ToolCounts } from '../restore/Tally';
import { Headline } from './ToolChoices';

function inWords({ added, both, same, damaged }: ToolCounts): string {
  const parts = {
    added,
    'kept as a second version': both,
    'already there': same,
    'damaged, and left out': damaged,
  };
  return Object.entries(parts)
    .flatMap(([words, count]) => (count > 0 ? `${count} ${words}` : []))
    .join(' · ');
}

const hasNews = ({ added, both, damaged }: ToolCounts): boolean => added + both + damaged > 0;

interface Props {
  title: string;
  detail: string;
  counts: ToolCounts[];
}

/** How a restore or a move ended. */
export function Counts({ title, detail, counts }: Props): ReactElement {
  const total = counts.reduce((sum, { added, both }) => sum + added + both, 0);
  const changedFirst = [...counts].sort((a, b) => Number(hasNews(b)) - Number(hasNews(a)));
  const anyTwice = counts.some(({ both }) => both > 0);
  return (
    <Screen title={title} footer={<Button kind="primary" label="Done" onPress={goBack} />}>
      <Headline
        title={total > 0 ? `${counted(total, 'item')} added` : 'Nothing new to add'}
        detail={detail}
      />
      <Section note={anyTwice ? 'A second version has “(restored)” after its name.' : undefined}>
        {changedFirst.map((tool) => (
          <Row
            key={tool.title}
            icon={tool.damaged > 0 ? 'warning-outline' : 'checkmark-circle-outline'}
            iconTone={tool.damaged > 0 ? 'caution' : 'good'}
            title={tool.title}
            subtitle={inWords(tool)}
          />
        ))}
      </Section>
    </Screen>
  );
}
