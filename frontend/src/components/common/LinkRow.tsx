import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLinkActions } from '../../hooks/useLinkActions';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface LinkRowProps {
  title: string;
  url: string;
}

/** A public link in a Card. The row opens it, and its buttons copy and share it. */
export function LinkRow({ title, url }: LinkRowProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { copyLink, shareLink } = useLinkActions();
  return (
    <ListRow
      icon="link-variant"
      title={title}
      subtitle={url.replace(/^https?:\/\//, '')}
      trailingControl={
        <View style={styles.buttons}>
          <IconButton
            icon="content-copy"
            label={t('common.copyLink')}
            onPress={() => copyLink(url)}
          />
          <IconButton
            icon="share-variant-outline"
            label={t('common.shareLink')}
            onPress={() => shareLink(url)}
          />
        </View>
      }
      onPress={() => openUrl(url)}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
