import type { ImportField } from '@booth/core/imports/fields';
import type { QuestionId } from '@booth/core/imports/wire';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ImportRequest } from '@/services/imports';
import { ColumnChoices } from './ColumnChoices';
import { FirstRows, RowNotes, Totals } from './PreviewParts';
import { QuestionField } from './QuestionField';
import { StepCard } from './StepCard';
import type { ImportAttempt } from './useImport';

interface CheckStepProps {
  attempt: ImportAttempt;
  onChange: (request: ImportRequest) => void;
}

export function CheckStep({ attempt: { request, preview, stage, problem }, onChange }: CheckStepProps) {
  // Another sheet has other columns, so what was said about the last one no longer holds.
  const answer = (id: QuestionId, value: string) =>
    onChange(
      id === 'sheet'
        ? { ...request, mapping: {}, answers: { sheet: value } }
        : { ...request, answers: { ...request.answers, [id]: value } },
    );
  const remap = (position: number, field: ImportField | null) =>
    onChange({ ...request, mapping: { ...request.mapping, [position]: field } });
  const isEmpty =
    preview?.sample.length === 0 && preview.questions.every((question) => question.answer !== null);

  return (
    <>
      <StepCard step={3} title="Check and import">
        {!preview && stage && <Loading label="Reading your file" />}
        {!preview && problem && <Text color="secondary">Nothing has been saved.</Text>}
        {preview?.questions.map((question) => (
          <QuestionField
            key={question.id}
            question={question}
            chosen={stage === 'reading' ? request.answers[question.id] : undefined}
            onAnswer={(value) => answer(question.id, value)}
          />
        ))}
        {preview && <Totals totals={preview.totals} />}
        {isEmpty && (
          <Notice title="Nothing new in this file" message="Every row is listed below, with the reason." />
        )}
      </StepCard>
      {preview && (
        <>
          <FirstRows sample={preview.sample} />
          <ColumnChoices columns={preview.columns} kind={request.kind} onChange={remap} />
          <RowNotes preview={preview} />
        </>
      )}
    </>
  );
}
