import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { getAuthState, type AuthState, type OtgDevice } from '@/domain/otg/otgDevice';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

const AUTH_STATE_APPEARANCE: Record<AuthState, { icon?: IconName; tone: Tone }> = {
  authorized: { icon: 'check', tone: 'success' },
  unauthorized: { icon: 'lock-outline', tone: 'warning' },
  offline: { tone: 'neutral' },
};

export function AuthStateBadge({ device }: { device: OtgDevice }): ReactElement {
  const { t } = useTranslation();
  const authState = getAuthState(device);
  return <Badge {...AUTH_STATE_APPEARANCE[authState]} label={t(`otg.authStates.${authState}`)} />;
}
