import { parseAmount } from '@booth/core/money';
import { useEffect, useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Card } from '@/components/Card';
import { DayField } from '@/components/DayField';
import { IconButton } from '@/components/IconButton';
import { MoneyField } from '@/components/MoneyField';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { countOf } from '@booth/core/countOf';
import { EnteredLine } from '@/features/sales/statement/EnteredLine';
import { LineEditor } from '@/features/sales/statement/LineEditor';
import { StatementFooter } from '@/features/sales/statement/StatementFooter';
import { useStatement } from '@/features/sales/statement/useStatement';
import { useConfirm } from '@/hooks/useConfirm';
import type { ScreenProps } from '../../navigation/routes';

export default function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const statement = useStatement(route.params.boothId);
  const { lines, entry, errors, correctedIndex } = statement;
  const confirm = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const printed = parseAmount(statement.printedTotal);

  // At the top of the screen, the editor's matches and messages stay clear of the keyboard.
  const editorTop = useRef(0);
  const isEditorInUse = correctedIndex >= 0 || statement.isTypingNextLine;
  useEffect(() => {
    if (!isEditorInUse && Object.keys(errors).length === 0) return;
    scrollRef.current?.scrollTo({ y: errors.soldAt ? 0 : editorTop.current - space.sm, animated: false });
  }, [isEditorInUse, correctedIndex, errors]);

  async function discard() {
    const isSure = await confirm({
      title: 'Discard this statement?',
      message: `Its ${countOf(lines.length, 'line')} will not be saved.`,
      confirmLabel: 'Discard',
      tone: 'red',
    });
    if (isSure) statement.forget();
  }

  return (
    <Screen
      title="Enter a statement"
      subtitle={statement.booth?.name}
      scrollRef={scrollRef}
      actions={
        lines.length > 0 && (
          <IconButton icon="trash-outline" label="Discard statement" variant="onNavy" onPress={discard} />
        )
      }
      footer={<StatementFooter statement={statement} />}
    >
      <Card>
        <DayField
          label="Date"
          value={entry.sold}
          max={statement.today}
          onChange={(sold) => statement.change({ sold })}
          error={errors.soldAt}
        />
        <MoneyField
          label="Statement total"
          placeholder="Optional"
          value={statement.printedTotal}
          onChangeText={statement.setPrintedTotal}
          error={printed.ok ? undefined : printed.message}
        />
      </Card>
      <View onLayout={({ nativeEvent }) => (editorTop.current = nativeEvent.layout.y)}>
        <LineEditor statement={statement} />
      </View>
      <Text variant="hint" color="muted" align="center">
        {lines.length === 0
          ? 'The date stays until you change it. Your lines are kept if you leave before saving.'
          : 'Not saved yet. Tap a line to correct it.'}
      </Text>
      <Stack gap="sm" style={styles.lines}>
        {lines
          .map((line, index) => (
            <EnteredLine
              key={line.id}
              line={line}
              number={index + 1}
              isOpen={index === correctedIndex}
              onOpen={statement.open}
            />
          ))
          .reverse()}
      </Stack>
    </Screen>
  );
}

// With a transform of its own, the browser moves the lines as one when the editor grows, and does not paint each again.
const styles = StyleSheet.create({ lines: { transform: [{ translateY: 0 }] } });
