import { View } from 'react-native';
import type { ImportQuestion } from '@booth/core/imports/wire';
import { DayField } from '@/components/DayField';
import { OptionRow } from '@/components/OptionRow';
import { Pill } from '@/components/Pill';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';

interface QuestionFieldProps {
  question: ImportQuestion;
  /** The vendor's own choice, shown at once while the file is read again. */
  chosen: string | undefined;
  onAnswer: (value: string) => void;
}

export function QuestionField({ question, chosen, onAnswer }: QuestionFieldProps) {
  const styles = useStyles();
  const today = useToday();
  const { text, choices, takesDay } = question;
  const answer = chosen ?? question.answer;
  const isOtherDay = !choices.some(({ value }) => value === answer);
  return (
    <Stack gap="sm" style={[styles.box, answer === null && styles.open]}>
      {answer === null && (
        <Inline>
          <Pill label="Needs your answer" tone="amber" icon="help-circle" />
        </Inline>
      )}
      <Text variant="strong">{text}</Text>
      <View role="radiogroup" aria-label={text}>
        {choices.map(({ value, label }) => (
          <OptionRow key={value} title={label} selected={value === answer} onPress={() => onAnswer(value)} />
        ))}
      </View>
      {takesDay && (
        <DayField label="Or on this day" value={isOtherDay ? answer : null} max={today} onChange={onAnswer} />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  box: { padding: space.md, borderWidth: 1, borderColor: colors.border, borderRadius: radius.button },
  open: { borderColor: tones.amber.ink },
}));
