import { useAction, type Action } from './useAction';
import { copyText } from '../services/device/clipboard';
import { showToast } from '../stores/toastStore';

/** Returns an action that copies `text` and then shows `successMessage`. */
export function useCopyText(text: string, successMessage: string): Action {
  return useAction(() => copyText(text), {
    isAllowedOffline: true,
    onSuccess: () => showToast({ message: successMessage }),
  });
}
