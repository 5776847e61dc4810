import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Tile, type TileProps } from '@/components/ui/Tile';

interface ToolCardProps extends Pick<TileProps, 'icon' | 'tone' | 'title'> {
  /** The live value. Undefined while it is being read. */
  value: string | undefined;
  href: Href;
  isLocked?: boolean;
}

export function ToolCard({
  value = '…',
  href,
  isLocked,
  tone,
  ...tileProps
}: ToolCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tile
      {...tileProps}
      tone={isLocked ? 'neutral' : tone}
      subtitle={value}
      badge={
        isLocked && <Badge tone="warning" icon="lock-outline" label={t('common.needsAccess')} />
      }
      onPress={() => router.navigate(href)}
    />
  );
}
