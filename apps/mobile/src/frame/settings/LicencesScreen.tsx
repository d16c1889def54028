import { useState, type ReactElement } from 'react';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Hint } from '@/ui/states';
import { Text } from '@/ui/Text';
import licences from './licences.json';

export default function LicencesScreen(): ReactElement {
  const [shown, setShown] = useState<(typeof licences.packages)[number]>();
  return (
    <Screen title="Licences" scroll={false}>
      <List
        records={licences.packages}
        header={<Hint>Toolkit is under the MIT licence, and is built on these packages.</Hint>}
        row={(entry) => (
          <Row title={entry.id} value={entry.licence} onPress={() => setShown(entry)} />
        )}
      />
      <Sheet open={shown !== undefined} title={shown?.id ?? ''} onClose={() => setShown(undefined)}>
        <Text variant="helper" tone="soft">
          {shown && licences.texts[shown.text]}
        </Text>
      </Sheet>
    </Screen>
  );
}
