import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DnsSettings } from '@/components/dns/DnsSettings';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDnsState } from '@/hooks/useDns';

export default function DnsScreen(): ReactElement {
  const { t } = useTranslation();
  const dnsQuery = useDnsState();
  return (
    <Screen title={t('dns.title')}>
      <ScrollBody isRefreshable>
        <QueryContent query={dnsQuery}>{(state) => <DnsSettings state={state} />}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}
