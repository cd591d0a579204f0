import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Glyph } from '@/components/Glyph';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { Logo } from '@/components/Logo';
import { PictureFrame } from '@/components/PictureFrame';
import { PictureHeading } from '@/components/PictureHeading';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { createStyleHook, SPACING, useAppTheme } from '@/components/theme';
import { useActions } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

const STEPS = [
  { key: 'tap', color: 'pink', picture: <Glyph iconKey="medicine" size={40} /> },
  { key: 'wait', color: 'yellow', picture: <Illustration name="hourglass" size={40} /> },
  { key: 'recall', color: 'green', picture: <Glyph iconKey="other" size={40} /> },
] as const;

export function IntroScreen(): ReactNode {
  const styles = useStyles();
  const { isShortWindow } = useAppTheme();
  const { t } = useLocale();
  const { completeIntro } = useActions();
  const headlineVariant = isShortWindow ? 'title' : 'display';
  const footer = (
    <>
      <Button label={t('intro.start')} onPress={() => completeIntro({ demoMode: false })} />
      <Button
        label={t('intro.tryDemo')}
        variant="outlined"
        onPress={() => completeIntro({ demoMode: true })}
      />
    </>
  );

  return (
    <Screen footer={footer} isFooterPinned>
      <View style={styles.content}>
        <View style={styles.brand}>
          <Logo size={isShortWindow ? 40 : 56} />
          <Text variant="title">{t('app.name')}</Text>
        </View>
        <View accessible role="heading">
          <Text variant={headlineVariant}>{t('intro.headline')}</Text>
          <Text variant={headlineVariant} color="primary">
            {t('intro.headlineAccent')}
          </Text>
        </View>
        {STEPS.map(({ key, color, picture }) => (
          <PictureHeading
            key={key}
            picture={
              <PictureFrame size={isShortWindow ? 50 : 64} color={color}>
                {picture}
              </PictureFrame>
            }
            title={t(`intro.${key}`)}
            body={t(`intro.${key}Body`)}
            titleVariant={isShortWindow ? 'bodyBold' : 'heading'}
            bodyVariant={isShortWindow ? 'caption' : 'body'}
          />
        ))}
        <View style={styles.claims}>
          <Text variant="caption" color="textSecondary">
            {t('claims.training')}
          </Text>
          <View style={styles.privacy}>
            <Icon name="shield-checkmark" size={18} color="textSecondary" />
            <Text variant="captionBold" color="textSecondary">
              {t('intro.privacy')}
            </Text>
          </View>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ isShortWindow }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: isShortWindow ? SPACING.sm : 20,
    paddingHorizontal: SPACING.sm,
    paddingTop: isShortWindow ? SPACING.xs : SPACING.lg,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  claims: { gap: SPACING.md },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
