import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Button } from '../controls/Button';
import { questionsAtom, type OpenQuestion } from '.';
import { Across, Section } from '../layout';
import { Row } from '../layout/Row';
import { Sheet } from './Sheet';
import { Text } from '../display/Text';
import { TextField } from '../fields/TextField';
import { space } from '../theme';

const notBlank = (text: string): string | undefined => (text ? undefined : 'This cannot be empty');

function TextAnswer({ question }: { question: OpenQuestion & { kind: 'text' } }): ReactElement {
  const [text, setText] = useState(question.initial ?? '');
  const [error, setError] = useState<string>();

  function submit(): void {
    const answer = question.secret ? text : text.trim();
    const problem = (question.check ?? notBlank)(answer);
    setError(problem);
    if (!problem) question.answer(answer);
  }

  return (
    <>
      <TextField
        label={question.label}
        value={text}
        onChangeText={setText}
        error={error}
        onSubmitEditing={submit}
        secureTextEntry={question.secret}
        keyboardType={question.keyboardType}
        selectTextOnFocus
        autoFocus
      />
      <Button kind="primary" label={question.confirm ?? 'Save'} onPress={submit} />
    </>
  );
}

function Answers({ question }: { question: OpenQuestion }): ReactElement {
  switch (question.kind) {
    case 'text':
      return <TextAnswer question={question} />;
    case 'confirm':
      return (
        <Across>
          {question.cancel !== null && (
            <Button
              grow
              label={question.cancel ?? 'Cancel'}
              onPress={() => question.answer(false)}
            />
          )}
          <Button
            grow
            kind={question.danger ? 'danger' : 'primary'}
            label={question.confirm}
            onPress={() => question.answer(true)}
          />
        </Across>
      );
    case 'choice':
      return (
        <Section>
          {question.options.map(({ value, label, detail, icon, danger }, index) => (
            <Row
              key={index}
              title={label}
              subtitle={detail}
              icon={icon}
              tone={danger ? 'danger' : undefined}
              mark={value === question.selected ? 'checkmark' : null}
              onPress={() => question.answer(value)}
            />
          ))}
        </Section>
      );
  }
}

export function DialogHost(): ReactElement | null {
  const [question] = useAtomValue(questionsAtom);
  if (!question) return null;
  return (
    <Sheet
      key={question.key}
      open
      title={question.title}
      onClose={() => question.answer(undefined)}
    >
      {question.message ? (
        <Text tone="soft" style={{ paddingHorizontal: space.xs }}>
          {question.message}
        </Text>
      ) : null}
      <Answers question={question} />
    </Sheet>
  );
}
