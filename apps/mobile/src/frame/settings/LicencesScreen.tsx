import { useState, type ReactElement } from 'react';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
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
