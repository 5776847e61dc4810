import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SecureSettingsNotice } from '@/components/access/SecureSettingsNotice';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwipeRow } from '@/components/ui/SwipeRow';
import {
  BUILT_IN_DNS_PROVIDERS,
  type DnsProvider,
  type DnsProviderFields,
} from '@/domain/dns/dnsProvider';
import type { DnsMode, DnsState } from '@/domain/dns/dnsState';
import { hostnameSchema } from '@/domain/dns/hostname';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useDnsChange, useDnsProviders } from '@/hooks/useDns';
import { useUserList } from '@/hooks/useUserList';
import { useServices } from '@/providers/ServicesProvider';

import { DnsModeCard } from './DnsModeCard';
import { DnsProviderRow } from './DnsProviderRow';
import { DnsProviderSheet } from './DnsProviderSheet';

export function DnsSettings({ state }: { state: DnsState }): ReactElement {
  const { t } = useTranslation();
  const { dnsProviderStore, ports } = useServices();
  const allProviders = useDnsProviders();
  const userProviders = useUserList(dnsProviderStore);
  const { startOperation, isPending, pendingInput } = useDnsChange();
  const providerChoice = useDisclosure();
  const [form, setForm] = useState<{ provider?: DnsProvider } | null>(null);
  const activeHostname = state.mode === 'hostname' ? state.hostname : null;

  function selectHostname(hostname: string): void {
    startOperation({ mode: 'hostname', hostname });
  }

  function selectMode(mode: DnsMode): void {
    if (mode === state.mode) return;
    // Android stores any text as the hostname.
    const storedHostname = hostnameSchema.safeParse(state.hostname).data;
    if (mode !== 'hostname') startOperation({ mode });
    else if (storedHostname) selectHostname(storedHostname);
    else providerChoice.open();
  }

  function saveProvider(fields: DnsProviderFields): void {
    const id = form?.provider?.id ?? ports.randomSource.generateUuid();
    dnsProviderStore.saveItem({ ...fields, id, builtIn: false });
    setForm(null);
    if (form?.provider?.hostname === activeHostname) selectHostname(fields.hostname);
  }

  function renderProvider(provider: DnsProvider): ReactElement {
    return (
      <DnsProviderRow
        key={provider.id}
        provider={provider}
        isSelected={provider.hostname === activeHostname}
        isBusy={pendingInput?.mode === 'hostname' && pendingInput.hostname === provider.hostname}
        onPress={() => selectHostname(provider.hostname)}
      />
    );
  }

  return (
    <>
      <DnsModeCard state={state} isBusy={isPending} onSelectMode={selectMode} />
      <SecureSettingsNotice />
      <Section title={t('dns.providers')}>
        <Card>{BUILT_IN_DNS_PROVIDERS.map(renderProvider)}</Card>
      </Section>
      <Section
        title={t('dns.yourProviders')}
        action={{ label: t('dns.addProvider'), onPress: () => setForm({}) }}
      >
        <Card>
          {userProviders.items.length === 0 && (
            <Row
              leading={<IconTile icon="dns-outline" tone="neutral" />}
              title={t('dns.noProviders')}
              subtitle={t('dns.noProvidersHint')}
            />
          )}
          {userProviders.items.map((provider) => (
            <SwipeRow
              key={provider.id}
              title={provider.name}
              actions={[
                {
                  icon: 'pencil-outline',
                  label: t('common.edit'),
                  onPress: () => setForm({ provider }),
                },
                {
                  icon: 'trash-can-outline',
                  tone: 'error',
                  label: t('common.delete'),
                  onPress: () => userProviders.deleteItem(provider),
                },
              ]}
            >
              {renderProvider(provider)}
            </SwipeRow>
          ))}
        </Card>
      </Section>
      {form && (
        <DnsProviderSheet
          provider={form.provider}
          onSave={saveProvider}
          onClose={() => setForm(null)}
        />
      )}
      {providerChoice.isOpen && (
        <ActionSheet
          title={t('dns.chooseProvider')}
          onClose={providerChoice.close}
          actions={allProviders.map(({ name, hostname }) => ({
            icon: 'dns-outline',
            label: name,
            description: hostname,
            onPress: () => selectHostname(hostname),
          }))}
        />
      )}
    </>
  );
}
