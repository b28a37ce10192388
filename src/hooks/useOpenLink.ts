import type { LinkTarget } from '../services/LinkOpener';
import { showToast } from '../components/toast';
import { usePhone } from './usePhone';

/** Returns a function that opens a link, and tells the user if nothing opens. */
export function useOpenLink(): (target: LinkTarget) => Promise<void> {
  const { linkOpener } = usePhone();
  return async target => {
    if (!(await linkOpener.openLink(target))) {
      showToast({
        title: "Couldn't open that",
        detail: 'Please open it from your home screen.',
        isError: true,
      });
    }
  };
}
