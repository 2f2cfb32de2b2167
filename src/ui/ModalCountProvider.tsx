import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const ModalCountContext = createContext(0);
const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export function ModalCountProvider({ children }: PropsWithChildren) {
  const [modalCount, setModalCount] = useState(0);

  return (
    <SetModalCountContext value={setModalCount}>
      <ModalCountContext value={modalCount}>{children}</ModalCountContext>
    </SetModalCountContext>
  );
}

/** Hides its children from screen readers while a modal is open. Android ignores `aria-modal`. */
export function ModalBackground({ children }: PropsWithChildren) {
  return (
    <View aria-hidden={use(ModalCountContext) > 0} collapsable={false} style={styles.root}>
      {children}
    </View>
  );
}

export function useModalRegistration(isOpen: boolean) {
  const setModalCount = use(SetModalCountContext);

  useEffect(() => {
    if (!isOpen || !setModalCount) return;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isOpen, setModalCount]);
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
