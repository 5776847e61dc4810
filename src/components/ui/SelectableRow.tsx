import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Spinner } from './Spinner';

export interface SelectableRowProps extends Omit<RowProps, 'trailing' | 'role'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="check-circle" color="accent" size={24} />
  ) : (
    <Icon name="circle-outline" color="textTertiary" size={24} />
  );
}

export function SelectableRow({
  role = 'radio',
  isSelected,
  isBusy,
  ...props
}: SelectableRowProps): ReactElement {
  const mark = isBusy ? <Spinner /> : <SelectionMark isSelected={isSelected} />;
  return <Row {...props} role={role} aria-checked={isSelected} trailing={mark} />;
}
