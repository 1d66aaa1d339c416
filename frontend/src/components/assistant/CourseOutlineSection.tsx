import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type CourseOutlineDraft,
  type OutlineLesson,
  useAiCourseOutlineCreateMutation,
} from '../../services/generated/api';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { RichText } from '../richText/RichText';
import { AiDraft } from './AiDraft';

interface CourseOutlineSectionProps {
  /** The accepted lessons, which the form creates when it is saved. */
  lessons: OutlineLesson[];
  onAccept(outline: CourseOutlineDraft): void;
  onLessonsChange(lessons: OutlineLesson[]): void;
}

function renderOutline({ title, description, lessons }: CourseOutlineDraft) {
  return (
    <>
      <Text variant="title">{title}</Text>
      <Text color="secondary">{description}</Text>
      {lessons.map((lesson, index) => (
        <View key={index}>
          <Text variant="heading">{`${index + 1}. ${lesson.title}`}</Text>
          <RichText html={lesson.summary} />
        </View>
      ))}
    </>
  );
}

export function CourseOutlineSection(props: CourseOutlineSectionProps) {
  const { lessons, onAccept, onLessonsChange } = props;
  const { t } = useTranslation();
  const [createOutline] = useAiCourseOutlineCreateMutation();
  return (
    <>
      <AiDraft
        label={t('assistant.outline.label')}
        requestField={{
          label: t('assistant.outline.request'),
          help: t('assistant.outline.help'),
          isRequired: true,
        }}
        acceptLabel={t('assistant.outline.accept')}
        fetchDraft={(request) => createOutline({ draftBriefRequest: { request } }).unwrap()}
        renderDraft={renderOutline}
        onAccept={onAccept}
      />
      {lessons.length > 0 && (
        <Section title={t('assistant.outline.lessons')}>
          <Card>
            {lessons.map((lesson, index) => (
              <ListRow
                key={index}
                title={`${index + 1}. ${lesson.title}`}
                trailingControl={
                  <IconButton
                    icon="close"
                    label={t('assistant.outline.remove', { title: lesson.title })}
                    onPress={() => onLessonsChange(lessons.filter((each) => each !== lesson))}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
