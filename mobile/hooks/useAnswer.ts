import { useState } from 'react';

/** Turns a dialog into a promise: `ask` opens it with a question, and `answer` closes it and resolves. */
export function useAnswer<Question, Answer>() {
  const [open, setOpen] = useState<{ question: Question; resolve: (answer: Answer) => void } | null>(null);
  const [ask] = useState(
    () => (question: Question) => new Promise<Answer>((resolve) => setOpen({ question, resolve })),
  );

  function answer(value: Answer) {
    setOpen(null);
    open?.resolve(value);
  }

  return { question: open?.question, ask, answer };
}
