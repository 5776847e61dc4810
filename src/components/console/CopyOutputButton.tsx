import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { formatScrollbackText } from '@/domain/console/consoleLine';
import { useConsoleSession, useHasOutput } from '@/hooks/useConsole';
import { useFeedback } from '@/hooks/useFeedback';
import type { TargetDevice } from '@/services/targetDevice';

export function CopyOutputButton({ device }: { device: TargetDevice }): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useFeedback();
  const session = useConsoleSession(device);
  return (
    <IconButton
      icon="content-copy"
      label={t('shellConsole.copyOutput')}
      disabled={!useHasOutput(session)}
      onPress={() => copyText(formatScrollbackText(session.store.getState().scrollback.lines))}
    />
  );
}
