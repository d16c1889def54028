import { useEffect, useState, type ReactElement } from 'react';
import { CODE_TYPES, type CodeTypeName } from '@/core/codes/codeTypes';
import { drawCode } from '@/core/codes/drawCode';
import { wifiIn, wifiProblems, wifiText, type WifiNetwork } from '@/core/codes/wifi';
import { fileStamp } from '@/core/dates';
import { svgToPng } from '@/device/raster';
import { codeItems, rememberCode, type CodeItem } from '@/runtime/codes/codes.records';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { openTool } from '@/runtime/navigation';
import { exportFile } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { CodeImage } from '@/ui/display/CodeImage';
import { IconButton } from '@/ui/controls/IconButton';
import { Segments } from '@/ui/controls/Segments';
import { Section } from '@/ui/layout';
import { EmptyState } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { SECURITIES, WifiForm } from './WifiForm';

const TYPES = (Object.keys(CODE_TYPES) as CodeTypeName[]).map((value) => ({ value, label: value }));
const CONTENTS = [
  { value: 'text', label: 'Text' },
  { value: 'wifi', label: 'Wi-Fi' },
];
const NEW_NETWORK: WifiNetwork = { name: '', password: '', security: 'WPA', hidden: false };
const NO_TEXT = { title: 'No text yet', message: 'The code appears as you type.' };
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
  await exportFile(`${format} ${fileStamp(Date.now())}.png`, png);
}

/** A saved code opens in the form only if the form can say all that it says. */
function networkOf(saved?: CodeItem | null): WifiNetwork | null {
  const network = saved?.format === 'QR' ? wifiIn(saved.content) : null;
  const offered = SECURITIES.some(({ value }) => value === network?.security);
  return network && offered && wifiText(network) === saved?.content ? network : null;
}

const typeOf = (saved?: CodeItem | null): CodeTypeName =>
  TYPES.find(({ value }) => value === saved?.format)?.value ?? 'QR';

interface PreviewProps {
  content: string;
  type: CodeTypeName;
  /** Shown while there is no content. */
  empty: { title: string; message: string };
}

function Preview({ content, type, empty }: PreviewProps): ReactElement {
  const [drawn, setDrawn] = useState(content);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(content), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [content]);
  return drawn ? (
    <CodeImage text={drawn} type={type} label={`${type} code`} size={260} />
  ) : (
    <EmptyState icon="qr-code-outline" {...empty} />
  );
}

function Generator({ saved }: { saved?: CodeItem | null }): ReactElement {
  const savedNetwork = networkOf(saved);
  const [isWifi, setIsWifi] = useState(savedNetwork !== null);
  const [network, setNetwork] = useState(savedNetwork ?? NEW_NETWORK);
  const [refused, setRefused] = useState(false);
  const [text, setText] = useState(saved && !savedNetwork ? saved.content : '');
  const [textType, setTextType] = useState(typeOf(saved));

  const [problem] = Object.values(wifiProblems(network));
  const code: PreviewProps = isWifi
    ? {
        content: problem ? '' : wifiText(network),
        type: 'QR',
        empty: { title: 'No code yet', message: problem ?? '' },
      }
    : { content: text, type: textType, empty: NO_TEXT };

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
          disabled={!isWifi && !text}
          onPress={() => (code.content ? saveImage(code.content, code.type) : setRefused(true))}
        />
      }
    >
      <Segments
        label="Content"
        options={CONTENTS}
        value={isWifi ? 'wifi' : 'text'}
        onChange={(content) => setIsWifi(content === 'wifi')}
      />
      {isWifi ? (
        <WifiForm network={network} showProblems={refused} onChange={setNetwork} />
      ) : (
        <>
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
            <ChoiceRow title="Type" options={TYPES} value={textType} onChange={setTextType} />
          </Section>
        </>
      )}
      <Preview key={String(isWifi)} {...code} />
    </ToolScreen>
  );
}

export default function GeneratorScreen({ item = '' }: ToolScreenProps): ReactElement {
  const saved = useRecord(codeItems, item);
  return item && saved === undefined ? <ToolScreen /> : <Generator key={item} saved={saved} />;
}
