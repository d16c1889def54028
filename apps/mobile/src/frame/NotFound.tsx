import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/states';

export function NotFound(): ReactElement {
  return (
    <Screen title="Toolkit">
      <EmptyState icon="help-outline" title="There is nothing at this link">
        <Button kind="primary" label="Show all tools" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
