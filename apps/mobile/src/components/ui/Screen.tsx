import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../../theme';
import { Stack } from './Stack';

interface ScreenProps {
  header?: ReactNode;
  /** Stays put under the header, as a search field does. */
  top?: ReactNode;
  /** Stays in reach of a thumb, and above the keyboard. */
  footer?: ReactNode;
  /** For a list, which scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

export function Screen({ header, top, footer, list, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safe = {
    paddingTop: header ? 0 : insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    // Android draws edge to edge, so it does not make room for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safe]}>
      {header}
      {top && <Stack style={[styles.column, styles.top]}>{top}</Stack>}
      {list ? (
        <View style={[styles.column, styles.list]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          // On iOS a page that fits would still slide under a thumb that holds a button.
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      )}
      <View style={[Boolean(footer) && styles.bar, { paddingBottom: insets.bottom }]}>
        {footer && (
          <Stack gap="sm" style={[styles.column, styles.footer]}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.canvas },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  top: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
    gap: space.lg,
  },
  bar: { backgroundColor: colours.surface, borderTopWidth: 1, borderTopColor: colours.border },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
