import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { type SheetOptions, type Sheets, SheetsContext } from './contexts';
import { Sheet } from './Sheet';

type SheetRecord = SheetOptions & {
  id: number;
  content: ReactElement;
  isClosing: boolean;
  dismiss: () => void;
};

type Props = { children: ReactNode };

/** Holds the stack of sheets, and hides everything below the top one from screen readers. */
export function SheetProvider({ children }: Props): ReactElement {
  const [records, setRecords] = useState<SheetRecord[]>([]);
  const openRecordsRef = useRef<SheetRecord[]>([]);
  const nextIdRef = useRef(0);

  const sheets = useMemo<Sheets>(
    () => ({
      openSheet: <Result,>(
        render: (close: (result: Result) => void) => ReactElement,
        options: SheetOptions = {},
      ) =>
        new Promise<Result | undefined>(resolve => {
          const id = nextIdRef.current++;
          const close = (result?: Result): void => {
            Keyboard.dismiss();
            openRecordsRef.current = openRecordsRef.current.filter(
              record => record.id !== id,
            );
            setRecords(current =>
              current.map(record =>
                record.id === id ? { ...record, isClosing: true } : record,
              ),
            );
            resolve(result);
          };
          const record = {
            id,
            content: render(close),
            ...options,
            isClosing: false,
            dismiss: () => close(),
          };
          // The second tap of a double tap can arrive before the first sheet covers the control.
          if (
            openRecordsRef.current.at(-1)?.content.type === record.content.type
          ) {
            resolve(undefined);
            return;
          }
          Keyboard.dismiss();
          openRecordsRef.current = [...openRecordsRef.current, record];
          setRecords(current => [...current, record]);
        }),
      closeSheets(keptProfileId) {
        const [lowestRecord] = openRecordsRef.current;
        if (!keptProfileId || lowestRecord?.profileId !== keptProfileId) {
          openRecordsRef.current.forEach(record => record.dismiss());
        }
      },
    }),
    [],
  );

  const topRecord = records.filter(record => !record.isClosing).at(-1);
  return (
    <SheetsContext value={sheets}>
      <View
        aria-hidden={topRecord !== undefined}
        collapsable={false}
        style={styles.app}
      >
        {children}
      </View>
      {records.map(record => (
        <Sheet
          key={record.id}
          isTop={record === topRecord}
          isClosing={record.isClosing}
          hasOwnGestures={record.hasOwnGestures}
          onDismiss={record.dismiss}
          onClosed={() =>
            setRecords(current => current.filter(({ id }) => id !== record.id))
          }
        >
          {record.content}
        </Sheet>
      ))}
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
