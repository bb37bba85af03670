import { omit } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SheetsById = Record<string, ReactNode>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<SheetsById>> | null>(null);

/**
 * Draws sheets above the navigator. React Native's Modal is not used because iOS cannot present a
 * picker, the share sheet or a second Modal while one is being dismissed.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetsById, setSheetsById] = useState<SheetsById>({});
  const sheets = Object.entries(sheetsById);
  return (
    <SetSheetsContext value={setSheetsById}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map(([id, sheet], index) => (
        <View key={id} aria-hidden={index < sheets.length - 1} style={StyleSheet.absoluteFill}>
          {sheet}
        </View>
      ))}
    </SetSheetsContext>
  );
}

/** Renders `children` in the SheetHost. They see its contexts, and not those of the screen. */
export function SheetPortal({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const setSheetsById = useContext(SetSheetsContext);
  useLayoutEffect(
    () => setSheetsById?.(sheets => ({ ...sheets, [id]: children })),
    [children, id, setSheetsById]
  );
  useLayoutEffect(() => () => setSheetsById?.(sheets => omit(sheets, [id])), [id, setSheetsById]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
