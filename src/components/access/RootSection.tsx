import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { useRootCheck } from '@/hooks/useAccess';
import { usePrivileges } from '@/hooks/usePrivileges';

export function RootSection(): ReactElement {
  const { t } = useTranslation();
  const { rootChecked, rootAvailable } = usePrivileges();
  const { startOperation, cancelCheck, isPending } = useRootCheck();
  const checkedStatus = rootAvailable ? 'available' : 'unavailable';
  const idleStatus = rootChecked ? checkedStatus : 'unchecked';
  const status = isPending ? 'checking' : idleStatus;
  return (
    <Section title={t('access.root.title')}>
      <Card>
        <ActionRow
          leading={<IconTile icon="pound" tone={rootAvailable ? 'success' : 'neutral'} />}
          title={t(`access.root.${status}`)}
          subtitle={t(`access.root.${status}Hint`)}
          action={
            isPending ? (
              <Button variant="secondary" label={t('common.cancel')} onPress={cancelCheck} />
            ) : (
              <Button
                variant="tonal"
                label={t('access.root.check')}
                onPress={() => startOperation()}
              />
            )
          }
        />
      </Card>
    </Section>
  );
}
