import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { goBack } from '@/ui/controls/BackButton';
import { askToConfirm } from '@/ui/dialogs';
import { attempt } from '@/ui/notices';
import { holdPage } from './holdPage';

const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });

/** Asks before a screen with unsaved input is left. Returns a way to leave without the question. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  usePreventRemove(unsaved, ({ data }) =>
    attempt(async () => {
      if (finished.current || (await askToDiscard())) navigation.dispatch(data.action);
    }),
  );
  const holding = useIsFocused() && unsaved;
  useEffect(() => (holding ? holdPage(goBack) : undefined), [holding]);
  return () => {
    finished.current = true;
    goBack();
  };
}
