import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { goBack } from '../controls/BackButton';
import { askToConfirm, type ConfirmQuestion } from '../dialogs';
import { attempt } from '../notices';
import { holdPage } from '@/device/holdPage';

const DISCARD: ConfirmQuestion = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirm: 'Discard',
  cancel: 'Keep editing',
  danger: true,
};

/** Asks before a screen with something to lose is left. Returns a way to leave without the question. */
export function useLeaveGuard(unsaved: boolean, question = DISCARD): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  usePreventRemove(unsaved, ({ data }) =>
    attempt(async () => {
      if (finished.current || (await askToConfirm(question))) navigation.dispatch(data.action);
    }),
  );
  const holding = useIsFocused() && unsaved;
  useEffect(() => (holding ? holdPage(goBack) : undefined), [holding]);
  return () => {
    finished.current = true;
    goBack();
  };
}
