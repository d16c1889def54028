import { Linking } from 'react-native';
import { UserError } from '@/core/errors';

export async function openLink(link: string): Promise<void> {
  await Linking.openURL(link).catch(() => {
    throw new UserError('No app here can open this link. Copy it instead.');
  });
}
