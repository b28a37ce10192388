import type { GuideAction } from '../../guides/Guide';
import { createErrorToastHandler, showToast } from '../../components/toast';
import { useOpenLink } from '../../hooks/useOpenLink';
import { usePhone } from '../../hooks/usePhone';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { LinkOpener } from '../../services/LinkOpener';

function showManualFallback(title: string): void {
  showToast({
    title,
    detail: 'Follow the steps to do it yourself.',
    isError: true,
  });
}

async function openTimeTree(linkOpener: LinkOpener): Promise<void> {
  if (await linkOpener.openLink('timeTree')) {
    return;
  }
  const toast = { title: 'TimeTree not installed', isError: true };
  showToast(toast);
  if (!(await linkOpener.openLink('timeTreeStorePage'))) {
    showToast({
      ...toast,
      detail: "Its store page didn't open. Search your app store for TimeTree.",
    });
  }
}

/** Returns a handler that runs `action` and reports any failure in a toast. */
export function useGuideAction(action: GuideAction): () => void {
  const { linkOpener, shortcutInstaller } = usePhone();
  const openLink = useOpenLink();
  const navigation = useRootNavigation();

  async function runAction(): Promise<void> {
    switch (action.kind) {
      case 'openLink':
        return openLink(action.target);
      case 'openTimeTree':
        return openTimeTree(linkOpener);
      case 'chooseCalendar':
        return navigation.navigate('CalendarPicker');
      case 'addTile':
        return (await shortcutInstaller?.requestAddTile())
          ? showToast({ title: 'Tile added' })
          : showManualFallback('Tile not added');
      case 'addWidget':
        if (!(await shortcutInstaller?.requestPinWidget(action.widgetKind))) {
          showManualFallback('Widget not added');
        }
    }
  }

  return () => {
    runAction().catch(createErrorToastHandler("That didn't work"));
  };
}
