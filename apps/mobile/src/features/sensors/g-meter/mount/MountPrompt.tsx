import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { Across, Card } from '@/ui/layout';
import { edgeFacing, settled, type Mount } from './mount';
import { setCarMount } from './setMount';

/** Waits on the screen until GPS or the user settles a forward that came from one push. */
export function MountPrompt({ mount }: { mount: Mount }): ReactElement {
  return (
    <Card>
      <Hint icon="help-circle">
        {`If that first push was a brake, forward is backwards. Does the ${edgeFacing(mount.forward).label.toLowerCase()} face forward?`}
      </Hint>
      <Across>
        <Button
          small
          grow
          label="Turn it round"
          onPress={() => setCarMount(settled(mount, false))}
        />
        <Button small grow label="It does" onPress={() => setCarMount(settled(mount, true))} />
      </Across>
    </Card>
  );
}
