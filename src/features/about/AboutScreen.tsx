import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme';
import { TopBar } from '@/components/TopBar';
import { useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  const { appVersion } = useServices().system;
  return (
    <Screen header={<TopBar title={t('about.title')} />}>
      <View style={styles.identity}>
        <Logo size={80} />
        <Text variant="title">{t('app.name')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <View>
        <SectionLabel label={t('about.training')} />
        <Card>
          <Text>{t('claims.training')}</Text>
          <Text variant="bodyBold">{t('claims.doctor')}</Text>
        </Card>
      </View>
      <RowGroup title={t('about.privacy')}>
        <Row icon="phone-portrait" title={t('about.local')} note={t('about.localBody')} />
        <Row
          icon="shield-checkmark"
          title={t('about.noTracking')}
          note={t('about.noTrackingBody')}
        />
        <Row icon="calendar" title={t('about.calendarSync')} note={t('about.calendarSyncBody')} />
      </RowGroup>
      <RowGroup>
        <Row
          icon="document-text"
          title={t('about.licenses')}
          onPress={() => router.push('/licenses')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs },
});
