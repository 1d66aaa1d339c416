import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { api, type LearningLesson } from '../../services/generated/api';
import { radius } from '../../styles/tokens';
import { getWebUrl, normalizeServerUrl } from '../../utils/links';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { FileRow } from '../files/FileRow';
import { isRasterImage } from '../files/fileTypes';
import { RichText } from '../richText/RichText';

const DEFAULT_ASPECT_RATIO = 4 / 3;

export function LessonContent({ lesson }: { lesson: LearningLesson }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [fetchLesson] = api.endpoints.learningLessonsRetrieve.useLazyQuery();
  const images = lesson.files.filter((file) => isRasterImage(file.contentType));
  const attachments = lesson.files.filter((file) => !images.includes(file));

  async function loadUrl(fileId: string): Promise<string> {
    const { files } = await fetchLesson({ id: lesson.id }).unwrap();
    return files.find(({ id }) => id === fileId)?.url ?? '';
  }

  return (
    <>
      {lesson.videoUrl !== '' && (
        <Card>
          <ListRow
            title={t('courses.watchVideo')}
            subtitle={normalizeServerUrl(lesson.videoUrl).replace(/^https?:\/\//, '')}
            leading={<IconTile icon="play" tone="violet" />}
            trailing={<Icon name="open-in-new" />}
            onPress={() => openUrl(getWebUrl(lesson.videoUrl))}
          />
        </Card>
      )}
      <Card variant="padded">
        <Text variant="title" role="heading">
          {lesson.title}
        </Text>
        {lesson.content !== '' && <RichText html={lesson.content} />}
        {images.map(({ id, url, name, width, height }) => (
          <Image
            key={id}
            source={{ uri: url, cacheKey: id }}
            alt={name}
            contentFit="contain"
            style={{
              aspectRatio: width && height ? width / height : DEFAULT_ASPECT_RATIO,
              borderRadius: radius.field,
            }}
          />
        ))}
      </Card>
      {attachments.length > 0 && (
        <Section title={t('courses.attachments')}>
          <Card>
            {attachments.map((file) => (
              <FileRow key={file.id} file={file} loadUrl={() => loadUrl(file.id)} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
