import type { Link } from '@toolkit/link';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { counted, formatBytes } from '@/core/numbers/format';
import { acceptOffer, offerTitle } from '@/runtime/connection/receiving';
import { Button } from '@/ui/controls/Button';
import { Across, Card, SectionTitle } from '@/ui/layout';
import { Reading } from '@/ui/display/Reading';
import { Text } from '@/ui/display/Text';
import { useObserved } from '@/ui/hooks/useObserved';
import { paceOf } from './pace';

export function WaitingOffers({ link }: { link: Link }): ReactElement[] {
  return useObserved(link.transfers.offers).map((offer) => (
    <Card key={offer.id}>
      <Text variant="strong">{offerTitle(offer)}</Text>
      <Across>
        <Button
          small
          grow
          label="Decline"
          aria-label="Decline these files"
          onPress={() => link.transfers.decline(offer.id)}
        />
        <Button
          small
          grow
          kind="primary"
          label="Accept"
          aria-label="Accept these files"
          onPress={() => acceptOffer(link, offer)}
        />
      </Across>
    </Card>
  ));
}

/** Progress over the whole batch, and what has come of it. */
export function Overview({ link: { transfers } }: { link: Link }): ReactElement {
  const summary = useObserved(transfers.summary);
  const { active, offered, done, failed, bytes, sent } = summary;
  const tally = [
    active + offered > 0 && `${active + offered} to go`,
    done > 0 && `${counted(done, 'file')} verified`,
    failed > 0 && `${failed} failed`,
  ];
  return (
    <>
      {active > 0 && (
        <View>
          <Reading value={String(bytes > 0 ? Math.floor((100 * sent) / bytes) : 0)} unit="%" />
          <Text variant="helper" tone="faint" center tabular>
            {[`${formatBytes(sent)} of ${formatBytes(bytes)}`, ...paceOf(summary)].join(' · ')}
          </Text>
        </View>
      )}
      <Across style={{ justifyContent: 'space-between' }}>
        <SectionTitle>{tally.filter(Boolean).join(' · ')}</SectionTitle>
        {failed > 1 && <Button small label="Retry all" onPress={() => transfers.retryAll()} />}
      </Across>
    </>
  );
}
