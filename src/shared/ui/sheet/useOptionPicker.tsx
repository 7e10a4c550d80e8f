import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNameKey } from '../../format';
import { SCREEN_GUTTER, spacing } from '../../theme';
import { SEARCH_MIN_ITEM_COUNT, SearchField } from '../fields/SearchField';

import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Text } from '../Text';
import { useSheets } from './contexts';
import { SheetLayout } from './SheetLayout';

export type Option<Value> = {
  value: Value;
  title: string;
  description?: string;
  leading?: ReactNode;
};

type OptionRequest<Value> = {
  title: string;
  options: Option<Value>[];
  selectedValue?: Value;
  /** Adds a search field once the list is long. */
  isSearchable?: boolean;
};

type Props<Value> = OptionRequest<Value> & { onPick: (value: Value) => void };

function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValue,
  isSearchable = false,
  onPick,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(option =>
    getNameKey(option.title).includes(getNameKey(query)),
  );
  return (
    <SheetLayout title={title}>
      {isSearchable && options.length >= SEARCH_MIN_ITEM_COUNT && (
        <SearchField query={query} onChange={setQuery} />
      )}
      {matches.length === 0 ? (
        <Text color="textSecondary" isCentered style={styles.noMatches}>
          {t('noMatches', { query })}
        </Text>
      ) : (
        <View role="radiogroup" aria-label={title} style={styles.options}>
          <ListCard>
            {matches.map(({ value, ...rowProps }) => (
              <ListRow
                key={value}
                {...rowProps}
                role="radio"
                isChecked={value === selectedValue}
                trailingIcon={value === selectedValue ? 'check' : undefined}
                onPress={() => onPick(value)}
              />
            ))}
          </ListCard>
        </View>
      )}
    </SheetLayout>
  );
}

type PickOption = <Value extends string | number>(
  request: OptionRequest<Value>,
) => Promise<Value | undefined>;

/** Returns a function that resolves with the picked value, or `undefined` on dismissal. */
export function useOptionPicker(): PickOption {
  const { openSheet } = useSheets();
  return useCallback<PickOption>(
    request => openSheet(close => <OptionSheet {...request} onPick={close} />),
    [openSheet],
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SCREEN_GUTTER },
  noMatches: { paddingVertical: spacing.xxl },
});
