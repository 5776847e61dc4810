import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { StatusCard } from '@/components/ui/StatusCard';
import type { DozeState } from '@/domain/battery/batteryState';
import { useDozeChange, useDozeState } from '@/hooks/useBattery';
import { useIsElevated } from '@/hooks/usePrivileges';

/** `state` is absent without elevation, which reading it also needs. */
function DozeControls({ state }: { state?: DozeState }): ReactElement {
  const { t } = useTranslation();
  const { startOperation, isPending, pendingInput } = useDozeChange();
  const isForced = state?.isForced ?? false;
  const isDisabled = !state || isPending;
  return (
    <>
      <StatusCard
        icon="weather-night"
        tone={state ? 'violet' : 'neutral'}
        title={t('battery.deepSleep')}
        badge={isForced && <Badge tone="violet" label={t('battery.forced')} />}
        subtitle={t('battery.deepIdleState', {
          state: state?.deepIdleState ?? t('common.unknown'),
        })}
      >
        <ButtonRow>
          <Button
            label={t('battery.forceDoze')}
            variant={state && !isForced ? 'primary' : 'secondary'}
            disabled={isDisabled || isForced}
            isBusy={pendingInput === true}
            onPress={() => startOperation(true)}
          />
          <Button
            label={t('battery.exitDoze')}
            variant={isForced ? 'primary' : 'secondary'}
            disabled={isDisabled || !isForced}
            isBusy={pendingInput === false}
            onPress={() => startOperation(false)}
          />
        </ButtonRow>
      </StatusCard>
      {!state && <LockedNotice message={t('battery.locked')} />}
      {state && isForced && (
        <Notice icon="bell-sleep-outline" message={t('battery.forcedNotice')} />
      )}
      {state && !isForced && <Notice tone="neutral" message={t('battery.dozeHint')} />}
    </>
  );
}

function ElevatedDozeCard(): ReactElement {
  const query = useDozeState();
  return (
    <QueryContent query={query} skeletonRowCount={2}>
      {(state) => <DozeControls state={state} />}
    </QueryContent>
  );
}

export function DozeCard(): ReactElement {
  return useIsElevated() ? <ElevatedDozeCard /> : <DozeControls />;
}
