import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { unlessCancelled } from '@/core/async';
import { exportFile } from '@/runtime/share';
import { permissions } from '@/device/permissions';
import { Button } from '@/ui/controls/Button';
import type { IconName } from '@/ui/display/Icon';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { EmptyState } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { useActive, useAwake } from '@/ui/hooks/useActive';
import { useJob } from '@/ui/hooks/useJob';
import { Across, Card, Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { attempt } from '@/ui/notices';
import type { Tone } from '@/ui/theme/palette';
import { askForPermissions } from './askForPermissions';
import { CHECKS } from './checks';
import { formatDuration, reportText, tally, wasRun, type Results } from './reportText';
import { runChecks, type Check, type CheckResult } from './runChecks';

const TITLE = 'Check this phone';

/** In the order shown, so that what needs the user is never out of sight. */
const SECTIONS: { outcome: CheckResult['outcome']; title: string; icon: IconName; tone: Tone }[] = [
  { outcome: 'failed', title: 'Failed', icon: 'close-circle', tone: 'danger' },
  { outcome: 'skipped', title: 'Skipped', icon: 'play-skip-forward-outline', tone: 'faint' },
  { outcome: 'passed', title: 'Passed', icon: 'checkmark-circle', tone: 'good' },
  { outcome: 'absent', title: 'Absent from this device', icon: 'remove', tone: 'faint' },
];

async function shareReport(results: Results): Promise<void> {
  const version = `Toolkit ${Constants.expoConfig?.version ?? ''} (${Platform.OS})`;
  const device = [modelName, osName, osVersion].filter(Boolean).join(' ');
  const text = reportText(`${version} on ${device}`, results);
  await exportFile('Toolkit check.txt', text);
}

function ResultSections({ results }: { results: Results }): ReactElement[] {
  return SECTIONS.flatMap(({ outcome, title, icon, tone }) => {
    const rows = [...results].filter(([, result]) => result.outcome === outcome);
    if (rows.length === 0) return [];
    return (
      <Section key={outcome} title={title}>
        {rows.map(([check, result]) => (
          <Row
            key={check.title}
            icon={icon}
            iconTone={tone}
            title={check.title}
            subtitle={result.detail}
            value={wasRun(result) ? formatDuration(result.ms) : undefined}
          />
        ))}
        {permissions.openSettings && rows.some(([, result]) => result.lacksPermission) && (
          <Row icon="settings-outline" title="Open Settings" onPress={permissions.openSettings} />
        )}
      </Section>
    );
  });
}

function verdictOf(results: Results): string {
  if ([...results.values()].some(({ outcome }) => outcome === 'failed'))
    return 'Something does not work';
  return results.size < CHECKS.length ? 'Stopped early' : 'Nothing failed';
}

export default function CheckScreen(): ReactElement {
  const [results, setResults] = useState<Results>(new Map());
  const { running, run, cancel } = useJob({ cancelOnLeave: true });
  useAwake(Boolean(running));
  // Out of view, the system withholds sensors and the camera, which would be reported as broken.
  const active = useActive();
  useEffect(() => {
    if (!active) cancel();
  }, [active, cancel]);

  const add = (check: Check, result: CheckResult): void =>
    setResults((before) => new Map(before).set(check, result));

  async function start(): Promise<void> {
    const allowed = await askForPermissions(CHECKS);
    if (!allowed) return;
    setResults(new Map());
    // Not awaited: the button would stay busy, and it becomes Stop.
    attempt(() =>
      run(TITLE, ({ signal }) => unlessCancelled(signal, runChecks(CHECKS, allowed, signal, add))),
    );
  }

  if (!running && results.size === 0) {
    return (
      <Screen title={TITLE} footer={<Button kind="primary" label="Start" onPress={start} />}>
        <EmptyState
          icon="pulse-outline"
          title="See what works here"
          message="In about a minute, Toolkit tries this phone’s storage, network, sensors, camera and microphone. It keeps nothing."
        />
      </Screen>
    );
  }
  const footer = running ? (
    <Button label="Stop" onPress={cancel} />
  ) : (
    <Across>
      <Button grow label="Run again" onPress={start} />
      <Button grow kind="primary" label="Share report" onPress={() => shareReport(results)} />
    </Across>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Card>
        <Text role="heading" variant="heading" aria-live="polite">
          {running ? `Checking: ${CHECKS[results.size]?.title ?? ''}` : verdictOf(results)}
        </Text>
        <Text tone="soft">
          {running ? 'Keep the phone still, and stay on this screen' : tally(results)}
        </Text>
        {running && <ProgressBar label="Checks done" fraction={results.size / CHECKS.length} />}
      </Card>
      <ResultSections results={results} />
    </Screen>
  );
}
