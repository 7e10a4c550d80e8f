import { Platform } from 'react-native';

import type { DateTimePicker } from '../../shared/services';
import { InlinePicker } from './InlinePicker';
import { openDialog } from './openDialog';

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };
