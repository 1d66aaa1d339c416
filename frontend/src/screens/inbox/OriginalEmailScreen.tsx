import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { SkeletonText } from '../../components/common/SkeletonText';
import { RichText } from '../../components/richText/RichText';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/routes';
import { api } from '../../services/generated/api';

export default function OriginalEmailScreen() {
  const { t } = useTranslation();
  const { id, subject } = useRouteParams<'OriginalEmail'>();
  const [showImages, setShowImages] = useState(false);
  const query = useCachedQuery(api.endpoints.messagesHtmlRetrieve, { id, showImages });
  const title = subject || t('inbox.originalEmail');
  return (
    <QueryScreen skeleton={<SkeletonText />} query={query} title={title}>
      {({ html, blockedImageCount }) => (
        <Screen title={title}>
          <ScrollContent>
            {blockedImageCount > 0 && (
              <Notice
                icon="image-off-outline"
                message={t('inbox.imagesBlocked')}
                action={{ label: t('inbox.showImages'), onPress: () => setShowImages(true) }}
              />
            )}
            <Card variant="padded">
              <RichText html={html} />
            </Card>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
