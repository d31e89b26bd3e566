import { useTranslation } from 'react-i18next';
import { useServices } from './useRuntime';
import { useToast } from './useToast';

/** From this API level Android shows its own confirmation. */
const SYSTEM_CONFIRMATION_API = 33;

export function useCopyText(): (text: string) => void {
  const { device } = useServices();
  const showToast = useToast();
  const { t } = useTranslation();
  return text => {
    device.copyText(text);
    if (device.apiLevel < SYSTEM_CONFIRMATION_API) {
      showToast(t('common.copied'));
    }
  };
}
