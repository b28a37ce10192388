import Calendar from 'lucide-react-native/icons/calendar';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import type { GuideAction } from '../../guides/Guide';
import { useGuideAction } from './useGuideAction';

const ACTION_ICONS = {
  openLink: ExternalLink,
  openTimeTree: ExternalLink,
  chooseCalendar: Calendar,
  addTile: Plus,
  addWidget: Plus,
};

interface GuideActionButtonProps {
  action: GuideAction;
  variant: 'primary' | 'tinted';
}

export function GuideActionButton({ action, variant }: GuideActionButtonProps) {
  const runAction = useGuideAction(action);
  return (
    <Button
      label={action.label}
      icon={ACTION_ICONS[action.kind]}
      variant={variant}
      onPress={runAction}
    />
  );
}
