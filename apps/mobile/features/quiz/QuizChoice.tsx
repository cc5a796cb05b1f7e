import type { QuizResult } from '@salpim/contract/quiz';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';

interface QuizChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function QuizChoice({ label, isSelected, onPress }: QuizChoiceProps) {
  const palette = usePalette();
  const colors = isSelected
    ? { backgroundColor: palette.solid, borderColor: palette.solid }
    : { backgroundColor: palette.card, borderColor: palette.controlBorder };
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, colors]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'onSolid' : 'textSubtle'}
      />
      <Text variant="prose" color={isSelected ? 'onSolid' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const MARKS = {
  correct: { tone: 'mint', icon: 'checkmark-circle', captionKey: 'correctChoice' },
  incorrect: { tone: 'rose', icon: 'close-circle', captionKey: 'yourChoice' },
} as const;

function getMark(index: number, result: QuizResult) {
  if (index === result.correctIndex) return MARKS.correct;
  return index === result.choiceIndex ? MARKS.incorrect : undefined;
}

export function MarkedChoice({
  label,
  index,
  result,
}: {
  label: string;
  index: number;
  result: QuizResult;
}) {
  const { t } = useTranslation('quiz');
  const palette = usePalette();
  const mark = getMark(index, result);
  const toneColors = mark && palette.tones[mark.tone];
  return (
    <View
      accessible
      style={[
        styles.choice,
        { backgroundColor: toneColors?.soft, borderColor: toneColors?.strong ?? palette.border },
      ]}
    >
      <Icon name={mark?.icon ?? 'ellipse-outline'} size={24} color={mark?.tone ?? 'textSubtle'} />
      <Column gap="none" grow>
        {mark && (
          <Text variant="caption" color={mark.tone}>
            {t(mark.captionKey)}
          </Text>
        )}
        <Text variant="prose" color={mark ? 'text' : 'textSubtle'}>
          {label}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
});
