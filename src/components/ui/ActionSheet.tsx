import type { ReactElement } from 'react';

import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

import { IconTile } from './IconTile';
import { Row } from './Row';
import { Sheet, SheetRows } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <SheetRows>
        {actions.map(({ label, description, icon, tone, disabled, onPress }, index) => (
          <Row
            key={index}
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} />}
            disabled={disabled}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
