import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { useChangeReport } from '@/hooks/useChanges';
import { useServices } from '@/providers/ServicesProvider';

export function ChangesSection(): ReactElement {
  const { t } = useTranslation();
  const { data } = useChangeReport(useServices().thisPhone);
  const changeCount = data?.changes.length;
  const returnedCount = data?.returnedApps.length ?? 0;

  function getTitle(): string {
    if (changeCount === undefined) return t('changes.title');
    return changeCount === 0 ? t('changes.empty') : t('changes.count', { count: changeCount });
  }

  return (
    <Section title={t('changes.homeSection')}>
      <Card>
        <LinkRow
          leading={<IconTile icon="backup-restore" />}
          title={getTitle()}
          badge={
            returnedCount > 0 && (
              <Badge tone="warning" label={t('changes.returnedCount', { count: returnedCount })} />
            )
          }
          subtitle={t(changeCount ? 'changes.homeHint' : 'changes.homeEmptyHint')}
          onPress={() => router.navigate('/changes')}
        />
      </Card>
    </Section>
  );
}
