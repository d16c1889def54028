import type { FileSource } from '@toolkit/link';
import { safeFileName } from '@toolkit/link/fileNames';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { counted, formatBytes } from '@/core/numbers/format';
import { isLocalFile } from '@/device/sources/types';
import { useSession } from '@/runtime/connection/state';
import { sendOutbox } from '@/runtime/connection/transfers/sending';
import { EMPTY_OUTBOX, outboxAtom } from '@/runtime/connection/transfers/state';
import { IconButton } from '@/ui/controls/IconButton';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { openersFor } from '../openers';
import { previewOf } from '../rows/TextRow';
import { useThumbnail } from '../rows/useThumbnail';

const removeButton = (label: string, remove: () => void): ReactElement => (
  <IconButton look="bare" icon="close" label={label} onPress={remove} />
);

function FilesRow({
  files,
  onRemove,
}: {
  files: FileSource[];
  onRemove: () => void;
}): ReactElement {
  const [source] = files;
  const fileName = safeFileName(source?.name ?? '');
  const thumbnail = useThumbnail({ fileName, source, isFolder: source?.isFolder });
  return (
    <Row
      {...thumbnail}
      title={files.length > 1 ? counted(files.length, 'file') : fileName}
      subtitle={formatBytes(files.reduce((sum, { size }) => sum + size, 0))}
      trailing={removeButton('Do not send these files', onRemove)}
    />
  );
}

/** What was chosen or shared before there was anyone to send it to. */
export function Outbox(): ReactElement | null {
  const [{ files, texts }, setOutbox] = useAtom(outboxAtom);
  const [peer, another] = useSession().peers.filter(({ state }) => state !== 'closed');
  const only = files.length === 1 ? files.find(isLocalFile) : undefined;
  if (files.length + texts.length === 0) return null;
  return (
    <Section
      title="Ready to send"
      note={peer ? undefined : 'It goes to the next device that you connect.'}
    >
      {files.length > 0 && (
        <FilesRow files={files} onRemove={() => setOutbox({ files: [], texts })} />
      )}
      {texts.map((text, index) => (
        <Row
          key={index}
          icon="chatbox-outline"
          title={previewOf(text)}
          trailing={removeButton('Do not send this text', () =>
            setOutbox({ files, texts: texts.filter((_, other) => other !== index) }),
          )}
        />
      ))}
      {peer && (
        <Row
          icon="send-outline"
          tone="accent"
          title={another ? 'Send to…' : `Send to ${peer.name}`}
          onPress={sendOutbox}
        />
      )}
      {only &&
        openersFor(only.name).map(({ label, icon, open }) => (
          <Row
            key={label}
            icon={icon}
            title={label}
            onPress={() => open(only).then(() => setOutbox({ ...EMPTY_OUTBOX, texts }))}
          />
        ))}
    </Section>
  );
}
