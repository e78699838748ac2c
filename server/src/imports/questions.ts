import type { ImportAnswers, ImportQuestion, QuestionId } from '@booth/core/imports/wire';
import { dayFrom, readWrittenDate } from './cells/dates';

interface Asking<Value extends string> {
  text: string;
  /** Each answer with its label. The first stands in for the preview while the question is open. */
  choices: readonly (readonly [Value, string])[];
  /** Settles the question unless the vendor says otherwise. */
  usual?: Value;
  takesDay?: boolean;
}

function isDay(text: string): boolean {
  const date = readWrittenDate(text);
  return date !== null && dayFrom(date, 'yearFirst', '') === text;
}

/** The questions that a file raises. Each is asked once, about the first row that raises it. */
export class Questions {
  constructor(
    private readonly answers: ImportAnswers,
    readonly asked: ImportQuestion[] = [],
  ) {}

  ask<Value extends string>(id: QuestionId, asking: () => Asking<Value>): Value {
    const question = this.asked.find((asked) => asked.id === id) ?? this.add(id, asking());
    return (question.answer ?? question.choices[0]?.value) as Value;
  }

  private add(id: QuestionId, { text, choices, usual, takesDay }: Asking<string>): ImportQuestion {
    const given = this.answers[id] ?? '';
    const isOffered = choices.some(([value]) => value === given) || (takesDay && isDay(given));
    const question = {
      id,
      text,
      choices: choices.map(([value, label]) => ({ value, label })),
      takesDay,
      answer: isOffered ? given : (usual ?? null),
    };
    this.asked.push(question);
    return question;
  }
}
