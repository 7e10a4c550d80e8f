import { useCallback } from 'react';

import {
  selectLocalDate,
  selectProfiles,
  selectSettings,
  useAppStore,
} from '../../features/store';
import { formatAgeAndWeight } from '../../shared/format';
import { type Option, PersonBadge, useOptionPicker } from '../../shared/ui';

type PersonRequest = {
  title: string;
  selectedValue?: string;
  /** Listed before the people, such as "Everyone". */
  firstOption?: Option<string>;
};

/** Returns a function that resolves with the picked profile id, or `undefined` on dismissal. */
export function usePersonPicker(): (
  request: PersonRequest,
) => Promise<string | undefined> {
  const store = useAppStore();
  const pickOption = useOptionPicker();
  return useCallback(
    ({ firstOption, ...request }) => {
      const state = store.getState();
      const { weightUnit } = selectSettings(state);
      const options = selectProfiles(state).map(profile => ({
        value: profile.id,
        title: profile.name,
        description: formatAgeAndWeight(
          profile,
          selectLocalDate(state),
          weightUnit,
        ),
        leading: <PersonBadge profile={profile} size={40} />,
      }));
      return pickOption({
        ...request,
        options: firstOption ? [firstOption, ...options] : options,
        isSearchable: true,
      });
    },
    [store, pickOption],
  );
}
