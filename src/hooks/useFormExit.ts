import {
  useNavigation,
  usePreventRemove,
  useRoute,
  StackActions,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { TodoForm } from './useTodoForm';

/** Asks before Cancel, back or a backdrop tap discards changes. */
export function useFormExit(form: TodoForm, hasChanges: boolean) {
  const navigation = useNavigation();
  const route = useRoute();
  const [isConfirming, setIsConfirming] = useState(false);
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else if (!form.isSaving()) {
      Keyboard.dismiss();
      // Android's back button also closes the question.
      setIsConfirming(!isConfirming);
    }
  });

  return {
    isConfirming,
    keepEditing: () => setIsConfirming(false),
    /** Closes the form without asking. */
    closeForm: () => {
      if (isClosingRef.current) {
        return;
      }
      isClosingRef.current = true;
      // Naming the route keeps a screen that a shortcut opened above it meanwhile.
      navigation.dispatch({
        ...StackActions.pop(),
        source: route.key,
        target: navigation.getState()?.key,
      });
    },
  };
}
