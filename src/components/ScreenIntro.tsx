import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TileColor } from '@/domain/icons';

import { Illustration, type IllustrationName } from './Illustration';
import { PictureFrame } from './PictureFrame';
import { Text } from './Text';
import { SPACING } from './theme';

interface ScreenIntroProps {
  illustration: IllustrationName;
  color: TileColor;
  title?: string;
  body: string;
}

export function ScreenIntro({ illustration, color, title, body }: ScreenIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <PictureFrame size={104} color={color} isRound>
        <Illustration name={illustration} size={62} />
      </PictureFrame>
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="heading" role="heading" isCentered>
            {title}
          </Text>
        )}
        <Text color="textSecondary" isCentered>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
