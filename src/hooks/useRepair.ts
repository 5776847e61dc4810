import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRepairCommand, isPreselected, type RepairItem } from '@/domain/changes/repair';
import { useServices } from '@/providers/ServicesProvider';
import type { TargetDevice } from '@/services/targetDevice';

import { useDeviceQuery } from './useDeviceQuery';
import { useFeedback } from './useFeedback';
import { useStepRun, type StepRunControls } from './useStepRun';

interface Repair {
  query: UseQueryResult<RepairItem[]>;
  selectedItems: RepairItem[];
  toggleItem: (item: RepairItem) => void;
  getItemTitle: (item: RepairItem) => string;
  /** Asks first. */
  repairSelectedItems: () => Promise<void>;
  repairRun: StepRunControls;
}

export function useRepair(device: TargetDevice): Repair {
  const { t } = useTranslation();
  const { repairService } = useServices();
  const { requestConfirmation } = useFeedback();
  const repairRun = useStepRun(device, 'repair');
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({});
  const query = useDeviceQuery(device, {
    queryKey: ['repair'],
    queryFn: () => repairService.readRepairItems(device),
  });
  const isSelected = (item: RepairItem): boolean => choices[item.id] ?? isPreselected(item);
  const selectedItems = query.data?.filter(isSelected) ?? [];

  function getItemTitle(item: RepairItem): string {
    return item.kind === 'package' ? item.app.label : t(`changes.names.${item.kind}`);
  }

  return {
    query,
    selectedItems,
    repairRun,
    getItemTitle,
    toggleItem: (item) => setChoices({ ...choices, [item.id]: !isSelected(item) }),
    async repairSelectedItems() {
      const isConfirmed = await requestConfirmation({
        icon: 'wrench-outline',
        title: t('repair.confirmTitle', { device: device.name }),
        subtitle: t('repair.confirmSubtitle'),
        command: selectedItems
          .map((item) => buildRepairCommand(item, device.shell.userId))
          .join('\n'),
        confirmLabel: t('repair.start'),
      });
      if (!isConfirmed) return;
      await repairRun.startRun(
        selectedItems.map((item) => ({
          title: getItemTitle(item),
          runStep: () => repairService.repairItem(device, item),
        })),
      );
    },
  };
}
