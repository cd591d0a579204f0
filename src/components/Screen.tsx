import { LinearGradient } from 'expo-linear-gradient';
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
  const { colors, isLargeText } = useAppTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const hasPinnedFooter = Boolean(footer) && (isFooterPinned || !isLargeText);
  // Without a pinned footer, content scrolls under the bottom inset and ends above it.
  const paddingBottom = hasPinnedFooter ? insets.bottom : 0;
  const contentPadding = {
    paddingBottom: SPACING.lg + (isTab || hasPinnedFooter ? 0 : insets.bottom),
  };
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom,
  };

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
          <FormScrollView contentContainerStyle={[styles.content, contentPadding]}>
            {children}
            {footer && !hasPinnedFooter && <View style={styles.scrollingFooter}>{footer}</View>}
          </FormScrollView>
        ) : (
          children
        )}
        {hasPinnedFooter && (
          <View style={styles.pinnedFooter}>
            {!background && (
              <LinearGradient
                colors={[`${colors.background}00`, colors.background]}
                style={styles.footerFade}
              />
            )}
            {footer}
          </View>
        )}
      </InputGuard>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  frame: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  scrollingFooter: { gap: SPACING.md, marginTop: 'auto', paddingTop: SPACING.sm },
  footerFade: {
    position: 'absolute',
    top: -SPACING.lg,
    left: 0,
    right: 0,
    height: SPACING.lg,
    pointerEvents: 'none',
  },
  pinnedFooter: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
