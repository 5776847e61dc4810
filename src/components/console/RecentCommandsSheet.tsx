import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet, SheetRows } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { RecentCommandStore } from '@/stores/recentCommandStore';

interface RecentCommandsSheetProps {
  store: RecentCommandStore;
  onSelect: (command: string) => void;
  onClose: () => void;
}

export function RecentCommandsSheet({
  store,
  onSelect,
  onClose,
}: RecentCommandsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { commands } = useStore(store);
  return (
    <Sheet
      title={t('shellConsole.recent.title')}
      onClose={onClose}
      actions={[
        <Button
          key="clear"
          variant="danger"
          label={t('shellConsole.recent.clear')}
          disabled={commands.length === 0}
          onPress={store.clearCommands}
        />,
        <Button key="close" variant="secondary" label={t('common.close')} onPress={onClose} />,
      ]}
    >
      {commands.length === 0 ? (
        <Text color="textSecondary">{t('shellConsole.recent.empty')}</Text>
      ) : (
        <SheetRows>
          {commands.map((command) => (
            <Row
              key={command}
              title={command}
              titleVariant="monoRow"
              numberOfLines={2}
              onPress={() => {
                onClose();
                onSelect(command);
              }}
            />
          ))}
        </SheetRows>
      )}
    </Sheet>
  );
}
