import { parseServerAddress, serverAddressProblem } from '@/core/serverAddress';
import { speedTestServer } from './settings';
import { askForText } from '@/ui/dialogs';

/** Asks for the speed test's server and keeps it. */
export async function chooseTestServer(): Promise<void> {
  const typed = await askForText({
    title: 'Test server',
    message: 'Leave it empty to use the address that the app was built with.',
    label: 'Server address',
    initial: speedTestServer.get(),
    confirm: 'Save',
    check: serverAddressProblem,
  });
  if (typed !== undefined) await speedTestServer.set(parseServerAddress(typed) ?? '');
}
