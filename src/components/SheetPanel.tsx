import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import {
  Directions,
  GestureDetector,
  GestureHandlerRootView,
  useFlingGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { InputGuard } from './InputGuard';
import { PictureHeading } from './PictureHeading';
import { createStyleHook, RADIUS, SPACING } from './theme';

export interface SheetPanelProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  body?: string;
  picture?: ReactNode;
  /** Defaults to "Cancel". */
  closeLabel?: string;
}

export function SheetPanel({
  isVisible,
  onClose,
  title,
  body,
  picture,
  closeLabel,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const progress = useAnimatedNumber(isVisible ? 1 : 0, 260);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${100 * (1 - progress.get())}%` }],
  }));
  const fling = useFlingGesture({ direction: Directions.DOWN, runOnJS: true, onActivate: onClose });

  // A notification can open another screen, which this modal would otherwise cover.
  useEffect(() => {
    if (isVisible && !isFocused) onClose();
  }, [isFocused, isVisible, onClose]);

  return (
    <GestureHandlerRootView>
      <InputGuard isVisible={isVisible} onAccessibilityEscape={onClose} style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.root}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.outside, { minHeight: insets.top + SPACING.sm }]}
          />
          <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}>
            <GestureDetector gesture={fling}>
              <View style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <FormScrollView contentContainerStyle={styles.content}>
              <View style={styles.heading}>
                <PictureHeading picture={picture} title={title} body={body} bodyVariant="body" />
              </View>
              {children}
              <Button
                label={closeLabel ?? t('common.cancel')}
                variant="outlined"
                onPress={onClose}
              />
            </FormScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </InputGuard>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  root: { flex: 1 },
  scrim: { backgroundColor: isDark ? '#000000B8' : '#0F102099' },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.outline}`,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.lg },
  handle: {
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineStrong,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  heading: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
}));
