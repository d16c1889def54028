import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

/** A screen opened by a link has nothing behind it, so it goes Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactElement {
  return <IconButton icon="chevron-back" label="Back" onPress={goBack} />;
}
