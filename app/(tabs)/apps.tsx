import type { ReactElement } from 'react';

import { AppsScreen } from '@/components/apps/AppsScreen';
import { useServices } from '@/providers/ServicesProvider';

export default function AppsRoute(): ReactElement {
  return <AppsScreen device={useServices().thisPhone} />;
}
