import {
  type ComponentRef,
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { SPACING } from './theme';

/** Leaves room below a field for its error message. */
const REVEAL_MARGIN = SPACING.xxl;

type MeasurableView = Pick<ComponentRef<typeof View>, 'measureLayout'>;

/** Scrolls down until the given view shows. Null outside a `FormScrollView`. */
export const RevealContext = createContext<((view: MeasurableView) => void) | null>(null);

/** A scroll view that brings its focused field into view once the keyboard has shrunk it. */
export function FormScrollView({
  contentContainerStyle,
  children,
}: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const viewportHeight = useRef(Infinity);
  const scrollOffset = useRef(0);

  const revealView = useCallback((view: MeasurableView) => {
    if (content.current === null) return;
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + REVEAL_MARGIN - viewportHeight.current);
      if (offset > scrollOffset.current) scrollView.current?.scrollTo({ y: offset });
    });
  }, []);

  const revealFocusedField = useCallback(() => {
    const field = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (field) revealView(field);
  }, [revealView]);

  // iOS resizes the view before the keyboard event, and Android after it, so both are handled.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
