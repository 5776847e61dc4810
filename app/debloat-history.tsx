import type { ReactElement } from 'react';

import { DebloatHistoryScreen } from '@/components/apps/DebloatHistoryScreen';
import { useServices } from '@/providers/ServicesProvider';

export default function DebloatHistoryRoute(): ReactElement {
  return <DebloatHistoryScreen device={useServices().thisPhone} />;
}
