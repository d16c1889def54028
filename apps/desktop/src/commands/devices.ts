import { hostname } from 'node:os';
import { createLink, type Devices, type RememberedDevice } from '@toolkit/link';
import { nodePlatform } from '../platform';
import { fileKeychain } from '../platform/keychain';
import { readArguments, UsageError } from './arguments';
import { printLine } from './terminal';

const shortId = ({ id }: RememberedDevice): string => id.slice(0, 8);

/** Phones put a curly apostrophe in their names, and keyboards a straight one. */
const plain = (name: string): string => name.normalize('NFKC').replaceAll('’', "'").toLowerCase();

export function deviceCalled({ list }: Devices, name: string): RememberedDevice {
  const [device, another] = list
    .get()
    .filter((each) => plain(each.name) === plain(name) || shortId(each) === name);
  const hint = '`phone-toolkit devices` lists them.';
  if (!device) throw new UsageError(`No remembered device is called “${name}”. ${hint}`);
  if (another) throw new UsageError(`Several devices are called “${name}”: give an id. ${hint}`);
  return device;
}

export async function run(args: string[]): Promise<number> {
  const { values } = readArguments({ args, options: { forget: { type: 'string' } } });
  const platform = await nodePlatform(false);
  const { devices } = createLink({ platform, deviceName: hostname, keychain: fileKeychain() });
  if (values.forget !== undefined) devices.forget(deviceCalled(devices, values.forget).id);
  for (const device of devices.list.get()) printLine(`${shortId(device)}  ${device.name}`);
  if (devices.list.get().length === 0) console.error('No device is remembered.');
  return 0;
}
