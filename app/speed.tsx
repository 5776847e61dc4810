import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeedEditor } from '@/components/speed/SpeedEditor';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { usePhysicalMetrics, useSpeedState } from '@/hooks/useSpeed';

export default function SpeedScreen(): ReactElement {
  const { t } = useTranslation();
  const speedQuery = useSpeedState();
  const physicalMetrics = usePhysicalMetrics();
  if (speedQuery.isSuccess) {
    const { scales, display } = speedQuery.data;
    return (
      <SpeedEditor
        state={{ scales, display: { ...display, physical: physicalMetrics ?? display.physical } }}
      />
    );
  }
  return (
    <Screen title={t('speed.title')}>
      <ScrollBody>
        <QueryContent query={speedQuery} skeletonRowCount={5} />
      </ScrollBody>
    </Screen>
  );
}
