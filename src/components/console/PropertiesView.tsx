import type { ReactElement } from 'react';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useProperties } from '@/hooks/useConsole';
import type { TargetDevice } from '@/services/targetDevice';

import { VariableList } from './VariableList';

export function PropertiesView({ device }: { device: TargetDevice }): ReactElement {
  const query = useProperties(device);
  if (query.isSuccess) {
    return <VariableList variables={query.data} refreshControl={<PullToRefresh />} />;
  }
  return (
    <ScrollBody>
      <QueryContent query={query} skeletonRowCount={6} />
    </ScrollBody>
  );
}
