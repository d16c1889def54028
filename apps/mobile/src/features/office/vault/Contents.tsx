import { FlashList } from '@shopify/flash-list';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { counted } from '@/core/numbers/format';
import type { Place } from '@/device/originals/types';
import { confirmDeleteForGood } from '@/runtime/deleteWithUndo';
import { openSettings } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { offerUndo } from '@/ui/notices';
import { showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { EmptyState, Hint } from '@/ui/display/states';
import { READABLE_WIDTH, space } from '@/ui/theme';
import { inert } from '../kit/inert';
import type { VaultItem } from '@toolkit/backup/vaultItem';
import { Deleted } from './Deleted';
import { importInto, type Outcome } from './importing';
import type { OpenVault } from './OpenVault';
import { Security } from './Security';
import { Tile } from './Tile';
import { useJobRow } from '@/widgets/useJobRow';
import type { VaultSession } from './useVault';
import { Viewer } from './Viewer';

const TILE_WIDTH = 130;

interface Props {
  vault: OpenVault;
  session: VaultSession;
  /** How the last import went. */
  outcomes: Outcome[];
  setOutcomes: (outcomes: Outcome[]) => void;
}

export function Contents({ vault, session, outcomes, setOutcomes }: Props): ReactElement {
  const [items, setItems] = useState(() => vault.items());
  const [page, setPage] = useState<VaultItem | 'security' | 'deleted'>();
  const { progress, run } = useJobRow();
  const width = Math.min(useWindowDimensions().width, READABLE_WIDTH);

  function closePage(): void {
    setItems(vault.items());
    setPage(undefined);
  }

  // The system's Back closes the page, not the vault.
  usePreventRemove(page !== undefined, closePage);

  async function importFrom(place: Place): Promise<void> {
    setOutcomes([]);
    setOutcomes(
      await importInto(vault, session.autoLock, place, (work) =>
        run('Encrypting and verifying', work).finally(() => setItems(vault.items())),
      ),
    );
  }

  function chooseSource(): Promise<void> {
    return showMenu(
      'Import',
      [
        { label: 'Photos and videos', icon: 'images-outline', run: () => importFrom('gallery') },
        { label: 'Music and other media', icon: 'folder-outline', run: () => importFrom('files') },
      ],
      vault.signal,
    );
  }

  function showMore(): Promise<void> {
    return showMenu(
      'Vault',
      [
        { label: 'Recently deleted', icon: 'trash-outline', run: () => setPage('deleted') },
        { label: 'Vault security', icon: 'key-outline', run: () => setPage('security') },
        { label: 'Back up', icon: 'archive-outline', run: () => openSettings('backup') },
      ],
      vault.signal,
    );
  }

  async function remove({ id, originalName }: VaultItem): Promise<void> {
    const undo = (): Promise<void> => vault.restore(id).then(closePage);
    await vault.remove(id).then(
      () => offerUndo('Item deleted', undo),
      (error: unknown) =>
        confirmDeleteForGood(error, originalName, vault.signal).then(() => vault.erase(id)),
    );
    closePage();
  }

  const importButton = <Button kind="primary" icon="add" label="Import" onPress={chooseSource} />;

  return (
    <>
      <View {...inert(page !== undefined)} style={page ? styles.covered : styles.fill}>
        <ToolScreen
          scroll={false}
          actions={
            <>
              <IconButton icon="ellipsis-horizontal" label="More" onPress={showMore} />
              <IconButton icon="lock-closed-outline" label="Lock" onPress={() => session.lock()} />
            </>
          }
          footer={progress ?? (items.length > 0 && importButton)}
        >
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            numColumns={Math.max(3, Math.floor(width / TILE_WIDTH))}
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={items.length === 0 ? { flexGrow: 1 } : undefined}
            renderItem={({ item }) => (
              <Tile vault={vault} item={item} onPress={() => setPage(item)} />
            )}
            ListHeaderComponent={
              <View style={styles.outcomes}>
                {outcomes.map((outcome) => (
                  <Section key={outcome.text}>
                    <Row
                      icon={
                        outcome.tone === 'good' ? 'checkmark-circle-outline' : 'warning-outline'
                      }
                      iconTone={outcome.tone}
                      title={outcome.title}
                      subtitle={outcome.text}
                      trailing={
                        <IconButton
                          look="bare"
                          icon="close"
                          label="Dismiss"
                          onPress={() => setOutcomes(outcomes.filter((other) => other !== outcome))}
                        />
                      }
                    />
                  </Section>
                ))}
                {vault.damaged > 0 && (
                  <Hint tone="caution">
                    {counted(vault.damaged, 'saved item')} could not be read. Nothing was deleted.
                  </Hint>
                )}
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon="lock-open-outline"
                title="The vault is empty"
                message="Import encrypts a copy, checks it, and then asks before removing the original."
              >
                {!progress && importButton}
              </EmptyState>
            }
          />
        </ToolScreen>
      </View>
      {page === 'security' && <Security session={session} onClose={closePage} />}
      {page === 'deleted' && <Deleted vault={vault} />}
      {typeof page === 'object' && (
        <Viewer
          vault={vault}
          session={session}
          item={page}
          onClose={closePage}
          onDelete={() => remove(page)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Still laid out, so that the grid keeps its place.
  covered: { ...StyleSheet.absoluteFill, opacity: 0 },
  outcomes: { gap: space.sm, paddingHorizontal: 3, paddingBottom: 5 },
});
