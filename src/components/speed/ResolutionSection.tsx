import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { SwipeRow } from '@/components/ui/SwipeRow';
import {
  deriveBuiltInPresets,
  getProportionalDensity,
  NATIVE_PRESET_ID,
  type DisplayPreset,
  type PresetFields,
} from '@/domain/display/displayPreset';
import { isSameSize, type DisplayState } from '@/domain/display/displayState';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { SpeedDraft } from '@/hooks/useSpeedDraft';
import { useUserList } from '@/hooks/useUserList';
import { useFormatters } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';

import { PresetSheet } from './PresetSheet';

interface ResolutionSectionProps {
  draft: SpeedDraft;
  display: DisplayState;
  disabled: boolean;
}

export function ResolutionSection({
  draft,
  display,
  disabled,
}: ResolutionSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDisplayMetrics, formatDisplaySize } = useFormatters();
  const { displayPresetStore, ports } = useServices();
  const userPresets = useUserList(displayPresetStore);
  const sheet = useDisclosure();
  const { physical, current } = display;
  const builtInPresets = deriveBuiltInPresets(physical);
  const allPresets = [...builtInPresets, ...userPresets.items];
  const isCurrentSizeListed = allPresets.some((preset) => isSameSize(preset, current.size));
  const currentPreset = {
    id: 'current',
    name: t('speed.currentSize'),
    ...current.size,
    density: current.density,
    builtIn: true,
  };

  function savePreset({ name, ...size }: PresetFields): void {
    displayPresetStore.saveItem({
      id: ports.randomSource.generateUuid(),
      name: name || formatDisplaySize(size),
      ...size,
      density: getProportionalDensity(size, physical),
      builtIn: false,
    });
    sheet.close();
  }

  function renderPreset({
    id,
    name,
    width,
    height,
    density = current.density,
  }: DisplayPreset): ReactElement {
    const size = { width, height };
    return (
      <SelectableRow
        key={id}
        title={id === NATIVE_PRESET_ID ? t('speed.nativeSize') : name}
        subtitle={formatDisplayMetrics({ size, density })}
        subtitleVariant="mono"
        isSelected={isSameSize(size, draft.size)}
        disabled={disabled}
        onPress={() => draft.editMetrics({ size, density })}
      />
    );
  }

  return (
    <Section
      title={t('speed.resolution')}
      action={{ label: t('speed.addPreset'), onPress: sheet.open }}
    >
      <Card>
        {!isCurrentSizeListed && renderPreset(currentPreset)}
        {builtInPresets.map(renderPreset)}
        {userPresets.items.map((preset) => (
          <SwipeRow
            key={preset.id}
            title={preset.name}
            actions={[
              {
                icon: 'trash-can-outline',
                tone: 'error',
                label: t('common.delete'),
                onPress: () => userPresets.deleteItem(preset),
              },
            ]}
          >
            {renderPreset(preset)}
          </SwipeRow>
        ))}
      </Card>
      {sheet.isOpen && (
        <PresetSheet
          physicalSize={physical.size}
          listedSizes={allPresets}
          onSave={savePreset}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
