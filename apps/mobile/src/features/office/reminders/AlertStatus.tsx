import { useEffect, useState, type ReactElement } from 'react';
import { alerts } from '@/device/alerts';
import { permissions } from '@/device/permissions';
import { report } from '@/device/report';
import { ensurePermission } from '@/runtime/permissions';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Hint } from '@/ui/display/states';
import { useActive } from '@/ui/hooks/useActive';
import { updateAlerts } from './alertSchedule';

const OBSTACLES = {
  denied: { title: 'Notifications are off', message: 'Alerts cannot reach you without them.' },
  inexact: {
    title: 'Alerts may come late',
    message: 'Allow “Alarms and reminders” for them to come on the minute.',
  },
};

type Obstacle = keyof typeof OBSTACLES | null;

async function findObstacle(): Promise<Obstacle> {
  if (!(await permissions.isGranted('notifications'))) return 'denied';
  return alerts.areExact() ? null : 'inexact';
}

/** Asks for what an alert needs to come on time. The item is kept whatever the answers. */
export async function askForAlerts(): Promise<void> {
  if ((await ensurePermission('notifications')) && !alerts.areExact()) {
    const question = { ...OBSTACLES.inexact, confirm: 'Open Settings', cancel: 'Not now' };
    if (await askToConfirm(question)) await alerts.openExactSettings();
  }
  await updateAlerts();
}

/** Says what stands between the user and their alerts. `waiting` is whether any is set. */
export function AlertStatus({ waiting }: { waiting: boolean }): ReactElement {
  const [obstacle, setObstacle] = useState<Obstacle>(null);
  const watching = useActive() && waiting;

  useEffect(() => {
    if (watching) findObstacle().then(setObstacle, report);
  }, [watching]);

  async function allow(): Promise<void> {
    await (obstacle === 'inexact' ? alerts.openExactSettings().then(updateAlerts) : askForAlerts());
    setObstacle(await findObstacle());
  }

  return (
    <>
      {!alerts.fireWhenClosed && (
        <Hint>In a browser, alerts fire only while this page is open.</Hint>
      )}
      {waiting && obstacle && (
        <Section>
          <Row
            icon="warning-outline"
            iconTone="caution"
            title={OBSTACLES[obstacle].title}
            subtitle={OBSTACLES[obstacle].message}
            trailing={<Button small label="Allow" onPress={allow} />}
          />
        </Section>
      )}
    </>
  );
}
