import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { ConnectionProblem } from '@/domain/otg/connectionProblem';

import { NoHostState } from './NoHostState';
import { useProblemDescription } from './useProblemDescription';

interface ConnectionProblemStateProps {
  problem: ConnectionProblem;
  isHostSupported: boolean;
  /** What the screen needs, shown below the problem. */
  requirement?: string;
}

/** The body of a screen whose device is not usable. */
export function ConnectionProblemState({
  problem,
  isHostSupported,
  requirement,
}: ConnectionProblemStateProps): ReactElement {
  const describeProblem = useProblemDescription();
  return (
    <ScrollBody>
      {isHostSupported ? <EmptyState {...describeProblem(problem)} /> : <NoHostState />}
      {isHostSupported && !!requirement && <Notice tone="neutral" message={requirement} />}
    </ScrollBody>
  );
}
