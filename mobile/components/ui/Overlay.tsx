import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createStyles } from '@/lib/theme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer that closes on a backdrop press and on Android's back button. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, justifyContent: 'center' },
}));
