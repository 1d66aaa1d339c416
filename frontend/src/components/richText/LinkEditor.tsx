import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { getWebUrl } from '../../utils/links';
import { IconButton } from '../common/IconButton';
import { OutlinedInput } from '../form/OutlinedInput';

interface LinkEditorProps {
  initialUrl: string;
  /** An empty `url` removes the link. */
  onSubmit(url: string): void;
}

function normalizeLink(text: string): string {
  if (text === '' || /^(mailto|tel):/i.test(text)) return text;
  return /^[^\s/:@]+@[^\s/]+$/.test(text) ? `mailto:${text}` : getWebUrl(text);
}

export function LinkEditor({ initialUrl, onSubmit }: LinkEditorProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialUrl);
  const submitLink = () => onSubmit(normalizeLink(text.trim()));
  return (
    <View style={styles.row}>
      <OutlinedInput
        dense
        autoFocus
        label={t('campaigns.richText.linkAddress')}
        value={text}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        style={layout.fill}
        onChangeText={setText}
        onSubmitEditing={submitLink}
      />
      <IconButton
        icon="link-variant-off"
        label={t('campaigns.richText.removeLink')}
        onPress={() => onSubmit('')}
      />
      <IconButton
        icon="check"
        color="primary"
        label={t('campaigns.richText.applyLink')}
        onPress={submitLink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg },
});
