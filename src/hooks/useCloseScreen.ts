import { useNavigation } from '@react-navigation/native';

/** The second tap of a double tap is ignored. It would close the screen below too. */
export function useCloseScreen() {
  const navigation = useNavigation();

  function closeAndRun(action?: () => unknown): void {
    if (navigation.isFocused()) {
      navigation.goBack();
      action?.();
    }
  }

  return { close: () => closeAndRun(), closeAndRun };
}
