import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** Matches the media query in preview.css. */
const MIN_FRAMED_WINDOW_WIDTH = 760;

interface VerticalInsets {
  top: number;
  bottom: number;
}

const FRAME_INSETS: VerticalInsets = { top: 47, bottom: 24 };
const NO_INSETS: VerticalInsets = { top: 0, bottom: 0 };

/** Null insets follow the frame, which a phone-width window does not have. */
export const displayState = createStore<{ insets: VerticalInsets | null }>(() => ({
  insets: null,
}));

export function usePreviewInsets(): VerticalInsets {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return useStore(displayState).insets ?? (isFramed ? FRAME_INSETS : NO_INSETS);
}

export function PreviewSafeArea({ children }: PropsWithChildren): ReactNode {
  // This hook re-renders on every window resize, which is when the body's size can change.
  const verticalInsets = usePreviewInsets();
  const { clientWidth: width, clientHeight: height } = document.body;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = useMemo(() => ({ ...verticalInsets, left: 0, right: 0 }), [verticalInsets]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
