import { useAtomValue } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import * as v from 'valibot';
import { screenCapture } from '@/device/screenCapture';
import { definePreference } from '@/records/preferences';
import { useRecords } from '@/records/useRecords';
import { KeptMediaRow } from '@/widgets/KeptMediaRow';
import { useCapabilities } from '@/runtime/capabilities';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Card, Section, SectionTitle } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { attempt } from '@/ui/notices';
import { SwitchRow } from '@/ui/layout/Row';
import { EmptyState, Hint } from '@/ui/display/states';
import { useActive } from '@/ui/hooks/useActive';
import { captureAtom, recoverVideo, startCapture } from './capture';
import { screenVideos } from './screenVideos.records';

const chosenFormat = definePreference('screenRecorder.format', v.string(), '');
const soundWanted = definePreference('screenRecorder.sound', v.boolean(), false);

export default function ScreenRecorderScreen(): ReactElement {
  const videos = useRecords(screenVideos);
  const capture = useAtomValue(captureAtom);
  const [formatId, setFormatId] = usePreference(chosenFormat);
  const [withSound, setWithSound] = usePreference(soundWanted);
  const formats = screenCapture.formats();
  const format = formats.find(({ id }) => id === formatId) ?? formats[0];
  const { screenRecording } = useCapabilities();
  const active = useActive();

  useEffect(() => {
    if (active) attempt(recoverVideo);
  }, [active]);

  return (
    <ToolScreen
      scroll={false}
      footer={
        screenRecording && (
          <Button
            kind="primary"
            icon={capture ? 'stop' : 'ellipse'}
            label={capture ? 'Stop' : 'Start recording'}
            disabled={!format}
            onPress={capture?.stop ?? (() => format && startCapture(format, withSound))}
          />
        )
      }
    >
      <List
        {...videos}
        records={videos.records.filter(({ id }) => id !== capture?.id)}
        header={
          screenRecording && (
            <>
              {capture ? (
                <Card>
                  <Hint tone="caution" icon="ellipse">
                    Recording the screen. You can leave this app.
                  </Hint>
                </Card>
              ) : (
                <Section>
                  <ChoiceRow
                    title="Format"
                    options={formats.map(({ id, label }) => ({ value: id, label }))}
                    value={format?.id ?? ''}
                    onChange={setFormatId}
                  />
                  <SwitchRow title="Record audio" value={withSound} onChange={setWithSound} />
                </Section>
              )}
              <SectionTitle>Recordings</SectionTitle>
            </>
          )
        }
        empty={
          <EmptyState
            icon="videocam-outline"
            title="No recordings yet"
            message="What you record appears here."
          />
        }
        row={(video) => (
          <KeptMediaRow
            media={video}
            set={screenVideos}
            kind={video.format}
            icon="play"
            onPress={() => openTool('screen-recorder', { view: 'watch', item: video.id })}
          />
        )}
      />
    </ToolScreen>
  );
}
