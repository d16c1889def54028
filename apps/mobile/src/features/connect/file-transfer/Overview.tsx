import type { Link, Transfers } from '@toolkit/link';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { counted, formatBytes } from '@/core/numbers/format';
import { transferHistory, type PastTransfer } from '@/runtime/connection/transfers.records';
import { acceptOffer, offerTitle } from '@/runtime/connection/transfers/receiving';
import { Button } from '@/ui/controls/Button';
import { Across, Card, SectionTitle } from '@/ui/layout';
import { Reading } from '@/ui/display/Reading';
import { Text } from '@/ui/display/Text';
import { useObserved } from '@/ui/hooks/useObserved';
import { paceOf } from './pace';
import { isUnsaved, saveAll } from './saveAll';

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

const unsavedIn = ({ ids }: Transfers): PastTransfer[] =>
  ids
    .get()
    .flatMap((id) => transferHistory.peek(id) ?? [])
    .filter(isUnsaved);

function SaveAllButton({ transfers }: { transfers: Transfers }): ReactElement | null {
  const isUseful = useSyncExternalStore(transferHistory.subscribe, () => {
    // One file is saved from its own menu, and an empty folder has none.
    const [first, second] = unsavedIn(transfers);
    return Boolean(second ?? first?.isFolder);
  });
  if (!isUseful) return null;
  return (
    <Button
      small
      icon="download-outline"
      label="Save all"
      onPress={() => saveAll(unsavedIn(transfers))}
    />
  );
}

/** Progress over the whole batch, and what has come of it. */
export function Overview({ link: { transfers } }: { link: Link }): ReactElement | null {
  const summary = useObserved(transfers.summary);
  const { active, offered, done, failed, retryable, reconnecting, bytes, sent } = summary;
  if (active + offered + done + failed === 0) return null;
  const pace = reconnecting >= active + offered ? ['Reconnecting'] : paceOf(summary);
  const tally = [
    active + offered > 0 && `${active + offered} to go`,
    done > 0 && `${counted(done, 'file')} verified`,
    failed > 0 && `${failed} unfinished`,
  ];
  return (
    <>
      {active > 0 && (
        <View>
          <Reading value={String(bytes > 0 ? Math.floor((100 * sent) / bytes) : 0)} unit="%" />
          <Text variant="helper" tone="faint" center tabular>
            {[`${formatBytes(sent)} of ${formatBytes(bytes)}`, ...pace].join(' · ')}
          </Text>
        </View>
      )}
      <Across style={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
        <SectionTitle>{tally.filter(Boolean).join(' · ')}</SectionTitle>
        {retryable > 1 && <Button small label="Retry all" onPress={() => transfers.retryAll()} />}
        {active === 0 && <SaveAllButton transfers={transfers} />}
      </Across>
    </>
  );
}
