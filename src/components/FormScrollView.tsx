import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { SPACING } from './theme';

/** Room below the field for its error message. */
const FIELD_MARGIN = SPACING.xxl;

/** A scroll view that brings its focused field into view once the keyboard has shrunk it. */
export function FormScrollView({
  contentContainerStyle,
  children,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const viewportHeight = useRef(0);

  function revealFocusedField(): void {
    if (!Keyboard.isVisible() || content.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const bottomAlignedOffset = top + height + FIELD_MARGIN - viewportHeight.current;
        scrollView.current?.scrollTo({ y: Math.max(0, Math.min(top, bottomAlignedOffset)) });
      },
    );
  }

  // iOS resizes the view before the keyboard event, and Android after it, so both are handled.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollView}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, contentContainerStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
