import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/hooks/useLocale';

import licenses from '../../../assets/licenses.json';

export function LicensesScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen header={<TopBar title={t('about.licenses')} />}>
      <RowGroup>
        {licenses.packages.map(({ name, license, copyright }) => (
          <Row key={name} title={name} note={[license, copyright].filter(Boolean).join(' · ')} />
        ))}
      </RowGroup>
      {Object.entries(licenses.texts).map(([license, text]) => (
        <View key={license}>
          <SectionLabel label={license} />
          <Card>
            <Text variant="caption" color="textSecondary">
              {text}
            </Text>
          </Card>
        </View>
      ))}
    </Screen>
  );
}
