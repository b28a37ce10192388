import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { ImportStepView } from './ImportStepView';
import { useImportBackup } from './useImportBackup';

export function ImportBackupScreen({
  navigation,
}: RootScreenProps<'ImportBackup'>) {
  const { close } = useCloseScreen();
  const { step, chooseFile, startImport } = useImportBackup();

  function renderButton() {
    switch (step.status) {
      case 'ready':
        return (
          <Button
            label="Import"
            onPress={() => void startImport(step.backup, step.summary)}
          />
        );
      case 'finished':
        return (
          <Button
            label="See my to-dos"
            onPress={() => navigation.popTo('Home', { screen: 'List' })}
          />
        );
      default:
        return (
          <Button
            label="Choose a file"
            onPress={() => void chooseFile()}
            isDisabled={
              step.status === 'reading' || step.status === 'importing'
            }
          />
        );
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Import a backup" onBack={close} />}
      footer={renderButton()}
    >
      <ImportStepView step={step} />
    </ScrollScreen>
  );
}
