import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

/** A row that opens a screen or a sheet. */
export function LinkRow(props: Omit<RowProps, 'trailing'> & { onPress: () => void }): ReactElement {
  return <Row {...props} trailing={<Icon name="chevron-right" color="textTertiary" size={20} />} />;
}
