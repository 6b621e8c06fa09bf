import { useServices } from '../runtime';
import { useToast } from './useToast';

/** Returns a function that copies `text`, and shows `message` as a toast. */
export function useCopyText(message: string): (text: string) => void {
  const { clipboard } = useServices();
  const { showToast } = useToast();
  return text => {
    clipboard.copyText(text);
    showToast({ message });
  };
}
