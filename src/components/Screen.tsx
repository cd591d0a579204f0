import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { InputGuard } from './InputGuard';
import { createStyleHook, SPACING, useAppTheme } from './theme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays at the bottom. In large text it scrolls with the content, unless `isFooterPinned`. */
  footer?: ReactNode;
  isFooterPinned?: boolean;
  /** The tab bar then takes the bottom inset. */
  isTab?: boolean;
  /** False when the content has its own list or scroll view. */
  isScrollable?: boolean;
  background?: ReactNode;
}

export function Screen({
  header,
  footer,
  isFooterPinned = false,
  isTab = false,
  isScrollable = true,
  background,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : insets.bottom;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom,
  };
  const isFooterInContent = isLargeText && !isFooterPinned;

  return (
    // The keyboard covers the bottom inset, so that padding is not added on top of it.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isTab}
      keyboardVerticalOffset={-paddingBottom}
      style={styles.root}
    >
      {background}
      <InputGuard isVisible={isFocused} style={[styles.frame, padding]}>
        {header}
        {isScrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>
            {children}
            {footer && isFooterInContent && <View style={styles.scrollingFooter}>{footer}</View>}
          </FormScrollView>
        ) : (
          children
        )}
        {footer && !isFooterInContent && <View style={styles.pinnedFooter}>{footer}</View>}
      </InputGuard>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  frame: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  scrollingFooter: { gap: SPACING.md, marginTop: 'auto', paddingTop: SPACING.sm },
  pinnedFooter: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
