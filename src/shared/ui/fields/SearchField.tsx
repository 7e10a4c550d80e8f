import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/** Lists of this many people or options get a search field. */
export const SEARCH_MIN_ITEM_COUNT = 8;

type Props = { query: string; onChange: (query: string) => void };

export function SearchField({ query, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('search')}
      isLabelHidden
      placeholder={t('search')}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
}
