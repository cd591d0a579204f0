import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { TileColor } from '@/domain/icons';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

import { Illustration, type IllustrationName } from './Illustration';
import { PictureFrame } from './PictureFrame';
import { Text } from './Text';
import { SPACING, useAppTheme } from './theme';

const APPEARANCES = {
  regular: { pictureSize: 104, titleVariant: 'heading', compactTitleVariant: 'heading' },
  large: { pictureSize: 152, titleVariant: 'display', compactTitleVariant: 'title' },
} as const;

interface ScreenIntroProps {
  illustration: IllustrationName;
  color: TileColor;
  title?: string;
  body: string;
  size?: keyof typeof APPEARANCES;
}

/** The picture moves beside the text in a short window, and gives way to large text. */
export function ScreenIntro({
  illustration,
  color,
  title,
  body,
  size = 'regular',
}: ScreenIntroProps): ReactNode {
  const { isLargeText, isShortWindow } = useAppTheme();
  const scale = useAnimatedNumber(1, 400, 0.7);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { pictureSize, titleVariant, compactTitleVariant } = APPEARANCES[size];
  const isCompact = isLargeText || isShortWindow;
  const frameSize = isCompact ? 68 : pictureSize;

  return (
    <View style={[styles.intro, isCompact && styles.row]}>
      {!isLargeText && (
        <Animated.View style={entryStyle}>
          <PictureFrame size={frameSize} color={color} isRound>
            <Illustration name={illustration} size={Math.round(frameSize * 0.6)} />
          </PictureFrame>
        </Animated.View>
      )}
      <View style={styles.texts}>
        {title !== undefined && (
          <Text
            variant={isCompact ? compactTitleVariant : titleVariant}
            role="heading"
            isCentered={!isCompact}
          >
            {title}
          </Text>
        )}
        <Text color="textSecondary" isCentered={!isCompact}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: SPACING.xs, maxWidth: '100%' },
});
