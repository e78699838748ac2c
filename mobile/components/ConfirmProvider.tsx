import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { maxWidth, radius } from '@/constants/layout';
import { useAnswer } from '@/hooks/useAnswer';
import { ConfirmContext, type Question } from '@/hooks/useConfirm';
import { themedStyles } from '@/hooks/useTheme';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Columns } from './Columns';
import { Heading } from './Heading';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Text } from './Text';

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { question, ask, answer } = useAnswer<Question, boolean>();
  return (
    <ConfirmContext value={ask}>
      {children}
      {question && <ConfirmDialog question={question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({ question, onAnswer }: { question: Question; onAnswer: (yes: boolean) => void }) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', tone = 'primary' } = question;
  const styles = useStyles();
  return (
    <Backdrop label={title} position="center" onClose={() => onAnswer(false)}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Stack gap="sm" style={styles.words}>
          <IconDisc
            icon={question.icon ?? (tone === 'red' ? 'warning-outline' : 'help')}
            tone={tone}
            size={60}
          />
          <Heading variant="title" align="center">
            {title}
          </Heading>
          {message ? (
            <Text color="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
        <Columns minWidth={Math.max(confirmLabel.length, cancelLabel.length) > 10 ? maxWidth.dialog : 110}>
          <Button label={cancelLabel} variant="outline" onPress={() => onAnswer(false)} />
          <Button
            label={confirmLabel}
            variant={tone === 'red' ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
        </Columns>
      </ScrollView>
    </Backdrop>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: maxWidth.dialog,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: 20, padding: 20 },
  words: { alignItems: 'center' },
}));
