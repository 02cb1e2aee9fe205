import * as Clipboard from 'expo-clipboard';
import { useTranslation } from '../localization/useTranslation';
import { shareText } from '../services/share';
import { toast } from '../services/toast';

/** `share(text)` opens the share sheet, and in a browser that has none does as `copy(text)` does. */
export function useShare() {
  const { t } = useTranslation();

  async function copy(text) {
    if (await Clipboard.setStringAsync(text)) toast.success(t('setup.share.copied'));
    else toast.error(t('setup.share.notCopied'));
  }

  async function share(text) {
    if (!(await shareText(text))) await copy(text);
  }

  return { share, copy };
}
