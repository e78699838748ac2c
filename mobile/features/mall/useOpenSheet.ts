import { useState } from 'react';

/** Which sheet is open. Closing fetches the page again, since a save may have gone through with its reply lost. */
export function useOpenSheet<Which = true>(reload: () => void) {
  const [which, open] = useState<Which>();

  function close() {
    open(undefined);
    reload();
  }

  return { which, open, close };
}
