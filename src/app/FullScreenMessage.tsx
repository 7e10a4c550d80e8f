import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SCREEN_GUTTER, useTheme } from '../shared/theme';
import { EmptyState } from '../shared/ui';

/** Replaces the whole app, navigation included. */
export function FullScreenMessage(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER },
}));
