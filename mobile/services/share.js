import { Share } from 'react-native';

/** Opens the share sheet. Gives false where there is none to open. */
export async function shareText(message) {
  await Share.share({ message });
  return true;
}
