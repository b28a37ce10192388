import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '../../components/Banner';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getGuide, getMissingVersion } from '../../guides/getGuide';
import { isActionSupported } from '../../guides/isActionSupported';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePhone } from '../../hooks/usePhone';
import type { RootScreenProps } from '../../navigation/routes';
import { GuideActionButton } from './GuideActionButton';
import { StepCard } from './StepCard';

export function GuideScreen({ route }: RootScreenProps<'Guide'>) {
  const { close } = useCloseScreen();
  const { device, shortcutInstaller } = usePhone();
  const guide = getGuide(route.params.guideId, device.platform);
  const missingVersion = getMissingVersion(guide, device.systemVersion);
  const footerAction = missingVersion ? undefined : guide.action;
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={guide.title}
          subtitle={guide.summary}
          onBack={close}
        />
      }
      footer={
        footerAction &&
        isActionSupported(footerAction, shortcutInstaller) && (
          <GuideActionButton action={footerAction} variant="primary" />
        )
      }
    >
      {missingVersion && (
        <Banner
          icon={TriangleAlert}
          title={`Needs ${missingVersion.name} or later`}
          message="This phone has an earlier version, so these steps won't work on it yet."
        />
      )}
      {guide.note && <Banner icon={Info} tone="neutral" {...guide.note} />}
      {guide.steps.map((step, index) => (
        <StepCard key={step.instruction} step={step} stepNumber={index + 1} />
      ))}
    </ScrollScreen>
  );
}
