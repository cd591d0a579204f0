import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, useAppTheme } from './theme';
import { type Tone, TONE_COLORS } from './theme/tones';
import { type PressHandler, Touchable } from './Touchable';

interface NoticeProps {
  text: string;
  icon: IconName;
  tone?: Tone;
  onPress?: PressHandler;
}

export function Notice({ text, icon, tone = 'warning', onPress }: NoticeProps): ReactNode {
  const { colors, isLargeText } = useAppTheme();
  const { content, container } = TONE_COLORS[tone];
  const style = [styles.notice, { backgroundColor: colors[container] }];

  if (onPress === undefined) {
    return (
      <View style={[style, isLargeText && styles.stacked]}>
        <Icon name={icon} color={content} />
        <Text variant="caption" color={content}>
          {text}
        </Text>
      </View>
    );
  }
  return (
    <Touchable label={text} onPress={onPress} style={style}>
      <Icon name={icon} color={content} />
      <Text variant={isLargeText ? 'captionBold' : 'bodyBold'} color={content} style={styles.label}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={18} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  label: { flex: 1 },
});
