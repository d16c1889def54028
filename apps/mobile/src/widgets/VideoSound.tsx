import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { messageOf } from '@/core/errors';
import { claimAudio } from '@/device/audio/session';
import { EmptyState } from '@/ui/display/states';

function Claiming({ children }: { children: ReactNode }): ReactNode {
  const [answer, setAnswer] = useState<{ refusal?: string }>();
  useEffect(() => {
    // On Android the player takes the focus for itself, so losing the claim means nothing.
    const claim = claimAudio('playback', () => undefined);
    claim.then(
      () => setAnswer({}),
      (error: unknown) => setAnswer({ refusal: messageOf(error) }),
    );
    return () => void claim.then((release) => release()).catch(() => undefined);
  }, []);
  if (answer?.refusal === undefined) return answer && children;
  return <EmptyState icon="mic-outline" title="It cannot play now" message={answer.refusal} />;
}

/**
 * Goes round every expo-video player. On iOS a player resets the audio session unasked, which would
 * silence the microphone of a call or a recording, so it exists only while the sound is ours.
 */
export function VideoSound({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && <Claiming>{children}</Claiming>;
}
