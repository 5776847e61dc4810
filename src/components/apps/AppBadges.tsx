import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { ManagedApp } from '@/domain/packages/managedApp';
import type { PackageState } from '@/domain/packages/packageState';
import type { Tone } from '@/theme/palette';

const STATE_TONES: Record<PackageState, Tone> = {
  enabled: 'success',
  disabled: 'warning',
  removed: 'violet',
  absent: 'neutral',
};

interface AppBadgesProps {
  app: ManagedApp;
  showsInstallType: boolean;
  /** In a list, the absence of a state badge means enabled. */
  showsEnabledState?: boolean;
}

export function AppBadges({
  app,
  showsInstallType,
  showsEnabledState,
}: AppBadgesProps): ReactElement {
  const { t } = useTranslation();
  const { isSystem, state, protection } = app;
  return (
    <>
      {showsInstallType && (
        <Badge
          tone={isSystem ? 'neutral' : 'accent'}
          label={t(`apps.installTypes.${isSystem ? 'system' : 'user'}`)}
        />
      )}
      {(showsEnabledState || state !== 'enabled') && (
        <Badge tone={STATE_TONES[state]} label={t(`apps.states.${state}`)} />
      )}
      {protection && (
        <Badge
          tone={protection.level === 'critical' ? 'error' : 'neutral'}
          icon={protection.level === 'blocked' ? 'shield-outline' : undefined}
          label={t(`apps.protections.${protection.level}`)}
        />
      )}
    </>
  );
}
