import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CONTROL_FONT_SCALE } from '../../styles/tokens';
import { MAX_SMS_LENGTH, measureSms } from '../../utils/smsLength';
import { Text } from './Text';

/** "26 / 480 · 1 segment", in the error color past the limit. */
export function SmsCounter({ text }: { text: string }) {
  const { t } = useTranslation();
  const { characterCount, segmentCount } = measureSms(text);
  const color = characterCount > MAX_SMS_LENGTH ? 'error' : 'secondary';
  const values = { characterCount, maxLength: MAX_SMS_LENGTH, count: segmentCount };
  return (
    <Text
      variant="secondary"
      color={color}
      maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      style={styles.counter}
    >
      {t('campaigns.smsCounter', values)}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end' },
});
