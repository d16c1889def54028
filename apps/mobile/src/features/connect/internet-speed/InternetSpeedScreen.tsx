import { useState, type ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { serverInUse } from '@/core/serverAddress';
import { usePreferenceValue } from '@/records/preferences';
import { speedTestServer } from '@/runtime/settings';
import { useRecords } from '@/records/useRecords';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { chooseTestServer } from '@/runtime/chooseTestServer';
import { useSession } from '@/runtime/connection/state';
import { openConnect } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Segments } from '@/ui/controls/Segments';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Section, SectionTitle } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { attempt } from '@/ui/notices';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Reading, StatStrip } from '@/ui/display/Reading';
import { Row } from '@/ui/layout/Row';
import { EmptyState, Hint } from '@/ui/display/states';
import type { Speeds } from './measureSpeed';
import { SPEED_TEST } from './peerTest';
import { speedTestResults, type SpeedTestResult } from './speedTest.records';
import { useSpeedTest, type Attempt } from './useSpeedTest';

function digits(mbps?: number): string {
  return mbps?.toFixed(mbps < 9.995 ? 2 : mbps < 99.95 ? 1 : 0) ?? '–';
}

const withUnit = (mbps?: number): string => (mbps === undefined ? '–' : `${digits(mbps)} Mbit/s`);

function ResultRow({ result }: { result: SpeedTestResult }): ReactElement {
  const { downMbps, upMbps, pingMs, at, server } = result;
  return (
    <Row
      title={`${digits(downMbps)} down · ${digits(upMbps)} up`}
      subtitle={`${formatMoment(at)} · ${pingMs} ms\n${server}`}
      trailing={
        <IconButton
          look="bare"
          icon="trash-outline"
          label="Delete"
          onPress={() =>
            deleteWithUndo(speedTestResults, result, 'Result', {
              name: `Speed test of ${formatMoment(result.at)}`,
            })
          }
        />
      }
    />
  );
}

function Figures({ test }: { test: Attempt }): ReactElement {
  const speeds: Partial<Speeds> = 'pingMs' in test ? test : {};
  const uploading = test.state === 'running' && test.stage === 'Upload';
  return (
    <>
      <Reading value={digits(uploading ? speeds.upMbps : speeds.downMbps)} unit="Mbit/s" />
      {test.state === 'running' && (
        <>
          <Hint icon="hourglass-outline">Measuring {test.stage.toLowerCase()}</Hint>
          <ProgressBar label="Speed test" fraction={test.fraction} />
        </>
      )}
      {test.state === 'failed' && <Hint tone="danger">{test.message}</Hint>}
      <StatStrip
        stats={[
          { label: 'Download', value: withUnit(speeds.downMbps) },
          { label: 'Upload', value: withUnit(speeds.upMbps) },
          { label: 'Ping', value: speeds.pingMs === undefined ? '–' : `${speeds.pingMs} ms` },
        ]}
      />
    </>
  );
}

const TARGETS = [
  { value: false, label: 'Internet' },
  { value: true, label: 'Wi-Fi to a phone' },
];

export default function InternetSpeedScreen(): ReactElement {
  const history = useRecords(speedTestResults);
  const server = serverInUse(usePreferenceValue(speedTestServer));
  const phones = useSession()
    .peers.filter(({ state, abilities }) => state !== 'closed' && abilities.includes(SPEED_TEST))
    .map(({ id, name }) => ({ value: id, label: name }));
  const [toPhone, setToPhone] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const phone = phones.find(({ value }) => value === chosenId) ?? phones[0];
  const [test, start, cancel] = useSpeedTest({
    server,
    peerId: toPhone ? (phone?.value ?? null) : undefined,
  });

  function mainAction(): ReactElement {
    if (test.state === 'running') return <Button label="Cancel" onPress={cancel} />;
    if (toPhone && !phone)
      return <Button kind="primary" label="Connect a phone" onPress={() => openConnect()} />;
    if (!toPhone && !server && test.state === 'idle') {
      return <Button kind="primary" label="Set a server" onPress={chooseTestServer} />;
    }
    const label = test.state === 'failed' ? 'Retry' : 'Start';
    return <Button kind="primary" label={label} onPress={() => attempt(start)} />;
  }

  function targetRow(): ReactElement {
    if (!toPhone)
      return (
        <Row
          title="Server"
          icon="server-outline"
          subtitle={server ?? 'Not set'}
          onPress={chooseTestServer}
        />
      );
    const row = { title: 'Phone', icon: 'phone-portrait-outline' } as const;
    return phones.length > 1 ? (
      <ChoiceRow {...row} options={phones} value={phone?.value} onChange={setChosenId} />
    ) : (
      <Row {...row} subtitle={phone?.label ?? 'None is connected'} />
    );
  }

  return (
    <ToolScreen scroll={false} footer={mainAction()}>
      <List
        {...history}
        header={
          <>
            <Segments label="Test" options={TARGETS} value={toPhone} onChange={setToPhone} />
            <Figures test={test} />
            {!toPhone && !server && <Hint tone="caution">No test server is set</Hint>}
            <Section>{targetRow()}</Section>
            <SectionTitle>History</SectionTitle>
          </>
        }
        empty={
          <EmptyState
            icon="cloud-download-outline"
            title="No results yet"
            message="Each finished test is kept here."
          />
        }
        row={(result) => <ResultRow result={result} />}
      />
    </ToolScreen>
  );
}
