import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { UnansweredQuestion } from '@/core/tables/questions';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Text } from '@/ui/display/Text';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { space } from '@/ui/theme';

export interface AskedImport {
  unanswered: UnansweredQuestion;
  answer: (value: string) => Promise<void>;
}

/** What a file leaves open, with its first rows to judge by. */
export function ImportQuestion({
  unanswered: { question, message, preview },
  answer,
  onClose,
}: AskedImport & { onClose: () => void }): ReactElement {
  return (
    <Sheet open title={question.title} onClose={onClose}>
      <Text tone="soft" style={styles.cause}>
        {message}
      </Text>
      {preview.length > 0 && (
        <Section>
          <ScrollView
            horizontal
            tabIndex={0}
            testID="first-rows"
            contentContainerStyle={styles.table}
          >
            {preview.map((cells, column) => (
              <View key={column} accessible>
                {cells.map((cell, row) => (
                  <Text
                    key={row}
                    variant={row ? 'helper' : 'label'}
                    tone={row ? 'main' : 'faint'}
                    tabular
                  >
                    {cell || '–'}
                  </Text>
                ))}
              </View>
            ))}
          </ScrollView>
        </Section>
      )}
      <Section>
        {question.choices.map(({ value, label, detail }) => (
          <Row
            key={value}
            title={label}
            subtitle={detail}
            mark={null}
            onPress={() => answer(value)}
          />
        ))}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cause: { paddingHorizontal: space.xs },
  table: { padding: space.md, gap: space.lg },
});
