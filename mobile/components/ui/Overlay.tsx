import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createStyles, RootThemeProvider } from '@/lib/theme';

const DISMISSAL_DURATION_MS = 400;

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

type SetNestedOverlay = (overlay: OverlayProps | null) => void;

const NestedOverlayContext = createContext<SetNestedOverlay | null>(null);

/**
 * A modal layer that closes on a backdrop press, Android's back button and VoiceOver's escape.
 * An overlay inside another shares its native modal, because iOS can leave one on screen when two
 * close together.
 */
export function Overlay(props: OverlayProps) {
  const setNestedOverlay = use(NestedOverlayContext);
  if (setNestedOverlay) return <NestedOverlay overlay={props} setOverlay={setNestedOverlay} />;
  return (
    <RootThemeProvider>
      <ModalOverlay {...props} />
    </RootThemeProvider>
  );
}

function NestedOverlay(props: { overlay: OverlayProps; setOverlay: SetNestedOverlay }) {
  const { overlay, setOverlay } = props;
  useLayoutEffect(() => {
    setOverlay(overlay);
    return () => setOverlay(null);
  }, [overlay, setOverlay]);
  return null;
}

let mountedModalCount = 0;

/** iOS refuses to present a modal while the one that it replaces is still being dismissed. */
function useIsPresentable(): boolean {
  const [isPresentable, setIsPresentable] = useState(() => mountedModalCount === 0);

  useEffect(() => {
    mountedModalCount += 1;
    return () => void (mountedModalCount -= 1);
  }, []);

  useEffect(() => {
    if (isPresentable) return;
    const timer = setTimeout(() => setIsPresentable(true), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPresentable]);

  return isPresentable;
}

function ModalOverlay({ label, onClose, children }: OverlayProps) {
  const [nestedOverlay, setNestedOverlay] = useState<OverlayProps | null>(null);
  const isPresentable = useIsPresentable();
  return (
    <Modal
      visible={isPresentable}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={nestedOverlay?.onClose ?? onClose}
    >
      <GestureHandlerRootView>
        <View aria-hidden={nestedOverlay !== null} style={StyleSheet.absoluteFill}>
          <NestedOverlayContext value={setNestedOverlay}>
            <Backdrop onClose={onClose}>{children}</Backdrop>
          </NestedOverlayContext>
        </View>
        {nestedOverlay && (
          <View role="alertdialog" aria-label={nestedOverlay.label} style={StyleSheet.absoluteFill}>
            <Backdrop onClose={nestedOverlay.onClose}>{nestedOverlay.children}</Backdrop>
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop({ onClose, children }: Omit<OverlayProps, 'label'>) {
  const styles = useStyles();
  return (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  content: { flex: 1, justifyContent: 'center' },
}));
