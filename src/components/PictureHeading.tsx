import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyleHook, SPACING, type TextVariant } from './theme';

interface PictureHeadingProps {
  picture?: ReactNode;
  title: string;
  titleVariant?: TextVariant;
  body?: string;
  bodyVariant?: TextVariant;
  children?: ReactNode;
}

/** A picture beside a title and its text, or above them in large text. */
export function PictureHeading({
  picture,
  title,
  titleVariant = 'heading',
  body,
  bodyVariant = 'caption',
  children,
}: PictureHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {picture}
      <View style={styles.texts}>
        <Text variant={titleVariant} role="heading">
          {title}
        </Text>
        {body !== undefined && (
          <Text variant={bodyVariant} color="textSecondary">
            {body}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  heading: isLargeText
    ? { gap: SPACING.sm }
    : { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: isLargeText ? undefined : 1, alignItems: 'flex-start', gap: 2 },
}));
