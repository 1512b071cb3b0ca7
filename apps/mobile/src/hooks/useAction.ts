import { useState } from 'react';
import { describeProblem } from '@/i18n';
import { haptics } from '@/utils/haptics';

interface Action {
  busy: boolean;
  error: string | undefined;
  run: (work: () => Promise<unknown>) => void;
}

/** The progress and the failure, in words, of a request that a tap starts. */
export function useAction(): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false, error: undefined });

  function run(work: () => Promise<unknown>): void {
    setState({ busy: true, error: undefined });
    work().then(
      () => setState({ busy: false, error: undefined }),
      (problem: unknown) => {
        haptics.error();
        setState({ busy: false, error: describeProblem(problem) });
      },
    );
  }

  return { ...state, run };
}
