import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SecureSettingsNotice } from '@/components/access/SecureSettingsNotice';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { buildSetDisplayCommand } from '@/domain/commands/displayCommands';
import {
  getSmallestWidthDp,
  MIN_USABLE_WIDTH_DP,
  predictMetrics,
} from '@/domain/display/displayState';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsElevated } from '@/hooks/usePrivileges';
import { useSpeedChange, type SpeedRequest, type SpeedState } from '@/hooks/useSpeed';
import { useSpeedDraft } from '@/hooks/useSpeedDraft';

import { AnimationSection } from './AnimationSection';
import { DensitySection } from './DensitySection';
import { ResolutionSection } from './ResolutionSection';

export function SpeedEditor({ state }: { state: SpeedState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const isElevated = useIsElevated();
  const draft = useSpeedDraft(state);
  const draftChange = useSpeedChange(draft.discardEdits);
  const quickChange = useSpeedChange(draft.discardScaleEdits);
  const isBusy = draftChange.isPending || quickChange.isPending;

  usePreventRemove(draft.changeCount > 0 && !isBusy, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  async function confirmNarrowDisplay({ display }: SpeedRequest): Promise<boolean> {
    const widthDp = getSmallestWidthDp(predictMetrics(state.display, display));
    if (Object.keys(display).length === 0 || widthDp >= MIN_USABLE_WIDTH_DP) return true;
    return requestConfirmation({
      icon: 'cellphone-screenshot',
      tone: 'warning',
      title: t('speed.narrowTitle'),
      subtitle: t('keepChanges.revertsByItself'),
      warning: t('speed.narrowWarning', { width: widthDp }),
      command: buildSetDisplayCommand(display),
      confirmLabel: t('speed.applyAnyway'),
    });
  }

  async function applyRequest(request: SpeedRequest): Promise<void> {
    if (await confirmNarrowDisplay(request)) draftChange.startOperation(request);
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.discard')}
        disabled={draft.changeCount === 0 || isBusy}
        onPress={draft.discardEdits}
      />
      <Button
        label={
          draft.changeCount === 0
            ? t('speed.apply')
            : t('speed.applyChanges', { count: draft.changeCount })
        }
        disabled={draft.changeCount === 0}
        isBusy={isBusy}
        onPress={() => draft.submitDraft(applyRequest)}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('speed.title')} footer={footer}>
      <ScrollBody isRefreshable>
        <SecureSettingsNotice />
        <AnimationSection
          scales={draft.scales}
          currentScales={state.scales}
          disabled={isBusy}
          onEdit={draft.editScales}
          onApplyAtOnce={(scales) => quickChange.startOperation({ scales, display: {} })}
        />
        {!isElevated && <LockedNotice message={t('speed.displayLocked')} />}
        <DensitySection
          draft={draft}
          physicalDensity={state.display.physical.density}
          disabled={!isElevated || isBusy}
        />
        <ResolutionSection draft={draft} display={state.display} disabled={!isElevated || isBusy} />
      </ScrollBody>
    </Screen>
  );
}
