import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PictureFrame } from './PictureFrame';
import { Text } from './Text';
import { createStyleHook, MIN_TARGET_SIZE, SPACING, useAppTheme } from './theme';
import { TONE_COLORS } from './theme/tones';
import { type PressHandler, Touchable } from './Touchable';

export interface RowProps {
  icon?: IconName;
  title: string;
  note?: string;
  /** Names what a press does, in the primary colour. */
  actionLabel?: string;
  value?: string;
  /** Is drawn instead of `value`, which is still spoken. */
  valueView?: ReactNode;
  /** Is drawn instead of the chevron. */
  control?: ReactNode;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
  isDestructive?: boolean;
  onPress?: PressHandler;
}

export function Row(props: RowProps): ReactNode {
  const { icon, title, note, actionLabel, value, valueView, control, onPress } = props;
  const { role = 'button', isChecked, isDestructive = false } = props;
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const tone = TONE_COLORS[isDestructive ? 'error' : 'primary'];
  const label = [title, value, note, actionLabel].filter(Boolean).join(', ');
  const hasChevron = onPress !== undefined && control === undefined && actionLabel === undefined;

  const content = (
    <>
      {icon && !isLargeText && (
        <PictureFrame size={36} color={tone.container}>
          <Icon name={icon} size={19} color={tone.content} />
        </PictureFrame>
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyBold" color={isDestructive ? 'error' : 'text'}>
            {title}
          </Text>
          {valueView ??
            (value !== undefined && (
              <Text color={onPress ? 'textSecondary' : 'text'}>{value}</Text>
            ))}
        </View>
        {note !== undefined && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
        {actionLabel !== undefined && (
          <Text variant="captionBold" color="primary">
            {actionLabel}
          </Text>
        )}
      </View>

      {control}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
      )}
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE + 1,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  texts: { flex: 1 },
  titleLine: isLargeText
    ? { alignItems: 'flex-start' }
    : {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
      },
  chevron: { marginLeft: -SPACING.sm },
}));
