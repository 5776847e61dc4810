import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppsToolCard } from '@/components/apps/AppsToolCard';
import { ChangesSection } from '@/components/home/ChangesSection';
import { ChannelCard } from '@/components/home/ChannelCard';
import {
  BatteryToolCard,
  BootToolCard,
  DnsToolCard,
  SpeedToolCard,
} from '@/components/home/TuningToolCards';
import { UnreadableDataNotice } from '@/components/home/UnreadableDataNotice';
import { OtgToolCard } from '@/components/otg/OtgToolCard';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { TileGrid } from '@/components/ui/Tile';
import { useServices } from '@/providers/ServicesProvider';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { model, androidVersion } = useServices().ports.deviceInfo.getDeviceInfo();
  return (
    <Screen
      variant="tab"
      title={t('common.appName')}
      subtitle={t('home.device', { model, androidVersion })}
      actions={
        <IconButton
          variant="round"
          icon="console"
          label={t('home.console')}
          onPress={() => router.navigate('/console')}
        />
      }
    >
      <ScrollBody isRefreshable>
        <ChannelCard />
        <UnreadableDataNotice />
        <Section title={t('home.tools')}>
          <TileGrid>
            <SpeedToolCard />
            <DnsToolCard />
            <BatteryToolCard />
            <BootToolCard />
            <AppsToolCard />
            <OtgToolCard />
          </TileGrid>
        </Section>
        <ChangesSection />
      </ScrollBody>
    </Screen>
  );
}
