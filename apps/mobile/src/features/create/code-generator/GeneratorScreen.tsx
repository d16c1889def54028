import { useEffect, useState, type ReactElement } from 'react';
import { CODE_TYPES, type CodeTypeName } from '@/core/codes/codeTypes';
import { drawCode } from '@/core/codes/drawCode';
import { fileStamp } from '@/core/dates';
import { svgToPng } from '@/device/raster';
import { codeItems, rememberCode, type CodeItem } from '@/runtime/codes/codes.records';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { openTool } from '@/runtime/navigation';
import { shareFile, temporaryFile } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { CodeImage } from '@/ui/display/CodeImage';
import { IconButton } from '@/ui/controls/IconButton';
import { Section } from '@/ui/layout';
import { EmptyState } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';

const TYPES = (Object.keys(CODE_TYPES) as CodeTypeName[]).map((value) => ({ value, label: value }));
/** The saved image is at least this many pixels on its longer edge. */
const IMAGE_SIDE = 1000;
/** Encoding is slow enough on a phone to hold up the keys, so it waits for a pause. */
const TYPING_PAUSE_MS = 150;

async function saveImage(content: string, format: CodeTypeName): Promise<void> {
  const { svg, width, height } = await drawCode(content, format);
  // A whole number keeps every bar's edges on pixels.
  const scale = Math.ceil(IMAGE_SIDE / Math.max(width, height));
  const png = await svgToPng({ svg, width: width * scale, height: height * scale });
  await rememberCode({ content, format, source: 'generated' });
  await shareFile(await temporaryFile(`${format} ${fileStamp(Date.now())}.png`, png));
}

function Generator({ saved }: { saved?: CodeItem | null }): ReactElement {
  const [text, setText] = useState(saved?.content ?? '');
  const [type, setType] = useState(
    TYPES.find(({ value }) => value === saved?.format)?.value ?? 'QR',
  );
  const [drawn, setDrawn] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setDrawn(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <ToolScreen
      actions={
        <IconButton
          icon="time-outline"
          label="History"
          onPress={() => openTool('code-generator', { view: 'history' })}
        />
      }
      footer={
        <Button
          kind="primary"
          icon="download-outline"
          label="Save image"
          disabled={!text}
          onPress={() => saveImage(text, type)}
        />
      }
    >
      <TextField
        label="Text"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={{ maxHeight: 120 }}
      />
      <Section>
        <ChoiceRow title="Type" options={TYPES} value={type} onChange={setType} />
      </Section>
      {drawn ? (
        <CodeImage text={drawn} type={type} label={`${type} code`} size={260} />
      ) : (
        <EmptyState
          icon="qr-code-outline"
          title="No text yet"
          message="The code appears as you type."
        />
      )}
    </ToolScreen>
  );
}

export default function GeneratorScreen({ item = '' }: ToolScreenProps): ReactElement {
  const saved = useRecord(codeItems, item);
  return item && saved === undefined ? <ToolScreen /> : <Generator key={item} saved={saved} />;
}
