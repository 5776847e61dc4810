import type { ReactElement } from 'react';

import { ChangesScreen } from '@/components/changes/ChangesScreen';
import { useServices } from '@/providers/ServicesProvider';

export default function ChangesRoute(): ReactElement {
  return <ChangesScreen device={useServices().thisPhone} />;
}
