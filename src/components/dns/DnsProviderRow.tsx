import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { SelectableRow, type SelectableRowProps } from '@/components/ui/SelectableRow';
import { findFiltering, type DnsProvider } from '@/domain/dns/dnsProvider';

interface DnsProviderRowProps extends Pick<
  SelectableRowProps,
  'isSelected' | 'isBusy' | 'onPress'
> {
  provider: DnsProvider;
}

export function DnsProviderRow({ provider, ...rowProps }: DnsProviderRowProps): ReactElement {
  const { t } = useTranslation();
  const filtering = findFiltering(provider.hostname);
  const isFiltering = filtering !== undefined && filtering !== 'none';
  const icon = isFiltering ? (
    <IconTile icon="shield-lock-outline" tone="success" />
  ) : (
    <IconTile icon="cloud-outline" tone="warning" />
  );
  return (
    <SelectableRow
      {...rowProps}
      leading={provider.builtIn && icon}
      title={provider.name}
      badge={
        filtering && (
          <Badge
            tone={isFiltering ? 'success' : 'neutral'}
            label={t(`dns.filtering.${filtering}`)}
          />
        )
      }
      subtitle={provider.hostname}
      subtitleVariant="mono"
    />
  );
}
