import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/display/states';

export function NotFound(): ReactElement {
  return (
    <Screen title="Toolkit">
      <EmptyState icon="help-outline" title="There is nothing at this link">
        <Button kind="primary" label="Show all tools" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
