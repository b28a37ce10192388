import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { useFormExit } from '../../hooks/useFormExit';
import { DeletionDialog } from '../DeletionDialog';
import { KeyboardAvoider } from '../KeyboardAvoider';
import { styles } from './FormFrame.styles';

interface FormFrameProps {
  exit: ReturnType<typeof useFormExit>;
  children: ReactNode;
}

/** Keeps a form above the keyboard, and covers it with the question before a discard. */
export function FormFrame({ exit, children }: FormFrameProps) {
  return (
    <>
      <KeyboardAvoider>
        <View
          aria-hidden={exit.isConfirming}
          collapsable={false}
          style={styles.form}
        >
          {children}
        </View>
      </KeyboardAvoider>
      {exit.isConfirming && (
        <DeletionDialog
          title="Discard your changes?"
          message="They haven't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={exit.closeForm}
          onCancel={exit.keepEditing}
        />
      )}
    </>
  );
}
