import { z } from 'zod';

import { requiredNameSchema, type ValidationCode } from '@/domain/validation';

import { hostnameSchema } from './hostname';

export const dnsProviderSchema = z.object({
  id: z.string(),
  name: z.string(),
  hostname: z.string(),
  builtIn: z.boolean(),
});
export type DnsProvider = z.infer<typeof dnsProviderSchema>;
export type DnsProviderFields = Pick<DnsProvider, 'name' | 'hostname'>;

export type DnsFiltering = 'ads' | 'malware' | 'family' | 'none';

export const BUILT_IN_DNS_PROVIDERS: readonly DnsProvider[] = [
  { id: 'adguard', name: 'AdGuard', hostname: 'dns.adguard-dns.com', builtIn: true },
  { id: 'cloudflare', name: 'Cloudflare', hostname: 'one.one.one.one', builtIn: true },
];

export const SUGGESTED_DNS_PROVIDERS: readonly DnsProviderFields[] = [
  { name: 'Quad9', hostname: 'dns.quad9.net' },
  { name: 'Control D', hostname: 'p2.freedns.controld.com' },
  { name: 'AdGuard Family', hostname: 'family.adguard-dns.com' },
  { name: 'Cloudflare Security', hostname: 'security.cloudflare-dns.com' },
  { name: 'Google', hostname: 'dns.google' },
];

const FILTERING_BY_HOSTNAME = new Map<string, DnsFiltering>([
  ['dns.adguard-dns.com', 'ads'],
  ['p2.freedns.controld.com', 'ads'],
  ['dns.quad9.net', 'malware'],
  ['security.cloudflare-dns.com', 'malware'],
  ['family.adguard-dns.com', 'family'],
  ['one.one.one.one', 'none'],
]);

export function findFiltering(hostname: string): DnsFiltering | undefined {
  return FILTERING_BY_HOSTNAME.get(hostname);
}

export function createProviderFormSchema(
  otherProviders: readonly DnsProvider[],
): z.ZodType<DnsProviderFields, DnsProviderFields> {
  return z.object({
    name: requiredNameSchema,
    hostname: hostnameSchema.refine(
      (hostname) => otherProviders.every((provider) => provider.hostname !== hostname),
      'hostnameDuplicate' satisfies ValidationCode,
    ),
  });
}
