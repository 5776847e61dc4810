import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface StepMarkProps {
  stepNumber: 1 | 2 | 3;
  status: 'done' | 'current' | 'upcoming';
}

/** The leading mark of a checklist row. */
export function StepMark({ stepNumber, status }: StepMarkProps): ReactElement {
  if (status === 'done') return <Icon name="check-circle" color="success" size={26} />;
  const color = status === 'current' ? 'accent' : 'textTertiary';
  return <Icon name={`numeric-${stepNumber}-circle-outline`} color={color} size={26} />;
}
