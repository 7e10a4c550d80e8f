import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useToastInset } from './ToastProvider';

/** As tall as the visible toasts. After the last control of a screen, it keeps that control within reach. */
export function ToastSpacer(): ReactElement {
  return <View style={{ height: useToastInset() }} />;
}
