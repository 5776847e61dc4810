import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { getAuthState, type AuthState, type OtgDevice } from '@/domain/otg/otgDevice';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

/** In dp at a font scale of 1. */
const MIN_HEADER_BADGE_WINDOW_WIDTH = 380;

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

/** Gives way to the title in a narrow window. The screen's body states every problem anyway. */
export function HeaderAuthBadge({ device }: { device: OtgDevice }): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_HEADER_BADGE_WINDOW_WIDTH ? null : (
    <AuthStateBadge device={device} />
  );
}
