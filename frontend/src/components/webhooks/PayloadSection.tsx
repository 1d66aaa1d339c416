import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface PayloadSectionProps {
  title: string;
  text: string;
}

export function PayloadSection({ title, text }: PayloadSectionProps) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const { runAction } = useOnlineAction();
  const copyPayload = () => void runAction(() => copyText(text), t('common.copied'));
  return (
    <Section title={title} action={{ label: t('webhooks.copy'), onPress: copyPayload }}>
      <Card variant="padded">
        <View style={styles.leftToRight}>
          <ScrollView horizontal>
            <Text selectable variant="secondary" color="text" style={styles.code}>
              {text}
            </Text>
          </ScrollView>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  leftToRight: { direction: 'ltr' },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', textAlign: 'auto' },
});
