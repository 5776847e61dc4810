import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Pill, PillGroup } from '@/components/ui/Pills';
import { Section } from '@/components/ui/Section';
import {
  createProviderFormSchema,
  SUGGESTED_DNS_PROVIDERS,
  type DnsProvider,
  type DnsProviderFields,
} from '@/domain/dns/dnsProvider';
import { useDnsProviders } from '@/hooks/useDns';

interface DnsProviderSheetProps {
  /** Absent when a provider is being added. */
  provider?: DnsProvider;
  onSave: (fields: DnsProviderFields) => void;
  onClose: () => void;
}

export function DnsProviderSheet({
  provider,
  onSave,
  onClose,
}: DnsProviderSheetProps): ReactElement {
  const { t } = useTranslation();
  const otherProviders = useDnsProviders().filter(({ id }) => id !== provider?.id);
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(createProviderFormSchema(otherProviders)),
    defaultValues: { name: provider?.name ?? '', hostname: provider?.hostname ?? '' },
  });
  const saveProvider = handleSubmit((fields) => onSave(fields));
  const suggestions = SUGGESTED_DNS_PROVIDERS.filter((suggestion) =>
    otherProviders.every(({ hostname }) => hostname !== suggestion.hostname),
  );

  return (
    <FormSheet
      icon="dns-outline"
      title={t(provider ? 'dns.editProvider' : 'dns.addProvider')}
      subtitle={t('dns.providerWarning')}
      isDirty={formState.isDirty}
      onSave={() => saveProvider()}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('hostname')}
      />
      <FormField
        control={control}
        name="hostname"
        label={t('dns.modes.hostname')}
        placeholder="dns.example.net"
        inputMode="url"
        enterKeyHint="done"
        isMonospace
        onSubmitEditing={() => saveProvider()}
      />
      {!provider && suggestions.length > 0 && (
        <Section title={t('dns.suggestions')}>
          <PillGroup>
            {suggestions.map((suggestion) => (
              <Pill
                key={suggestion.hostname}
                surface="raised"
                label={suggestion.name}
                onPress={() => reset(suggestion)}
              />
            ))}
          </PillGroup>
        </Section>
      )}
    </FormSheet>
  );
}
