import type { ReactElement } from 'react';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';

const CRASH_REPORTS = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? 'When the app fails, it reports the kind of error and where in its code it happened. No file name, text or picture of yours goes with it.'
  : 'This build sends none.';

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Section title="What stays">
        <Row
          icon="phone-portrait-outline"
          title="Everything you make"
          subtitle="Notes, bills, drawings, recordings and the vault are kept on this device only. There is no account, no advertising and no usage tracking."
        />
        <Row
          icon="cloud-offline-outline"
          title="No cloud backup"
          subtitle="The app’s own data is left out of cloud backups, and goes when the app is removed. Use Back up in Settings to keep a copy."
        />
        <Row
          icon="eye-outline"
          title="Camera, voice and position"
          subtitle="Text, codes and speech are recognised on the device. Your position is never looked up online."
        />
      </Section>
      <Section title="What leaves">
        <Row
          icon="lock-closed-outline"
          title="To a paired phone or an invited browser"
          subtitle="What you choose to share goes straight to it, encrypted. While you host, others on the Wi-Fi can see this device’s name."
        />
        <Row
          icon="radio-outline"
          title="To find remembered devices"
          subtitle="While the app is open, it announces random values on the Wi-Fi that only they can recognise."
        />
        <Row
          icon="speedometer-outline"
          title="The speed test"
          subtitle="It sends meaningless bytes to the server that it shows, only when you start it."
        />
        <Row icon="bug-outline" title="Crash reports" subtitle={CRASH_REPORTS} />
      </Section>
    </Screen>
  );
}
