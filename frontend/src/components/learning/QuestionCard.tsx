import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuizPrompt } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing, TOUCH_TARGET } from '../../styles/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface QuestionCardProps {
  question: QuizPrompt;
  index: number;
  answer: number | undefined;
  onAnswer(optionIndex: number): void;
}

export function QuestionCard({ question, index, answer, onAnswer }: QuestionCardProps) {
  const { t } = useTranslation();
  const { primary, chipOutline, tones } = usePalette();
  const selectedStyle = { borderColor: primary, backgroundColor: tones.info.fill };
  return (
    <Card variant="padded">
      <View>
        <Text variant="label" color="primary">
          {t('courses.questionNumber', { number: index + 1 })}
        </Text>
        <Text variant="heading">{question.prompt}</Text>
      </View>
      <View role="radiogroup" aria-label={question.prompt} style={styles.options}>
        {question.options.map((option, optionIndex) => {
          const isSelected = optionIndex === answer;
          return (
            <Touchable
              key={optionIndex}
              role="radio"
              aria-label={option}
              aria-checked={isSelected}
              style={[styles.option, isSelected ? selectedStyle : { borderColor: chipOutline }]}
              onPress={() => onAnswer(optionIndex)}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primary' : 'secondary'}
              />
              <Text style={layout.fill}>{option}</Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
