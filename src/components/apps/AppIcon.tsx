import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { AppEntry } from '@/domain/packages/appEntry';
import { useAppIconUri } from '@/hooks/useApps';
import type { TargetDevice } from '@/services/targetDevice';
import { getTint, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/theme';

const FALLBACK_TONES: Tone[] = ['accent', 'success', 'warning', 'violet'];

interface AppIconProps {
  device: TargetDevice;
  app: Pick<AppEntry, 'package' | 'label'>;
  size?: number;
}

/** Most package names start with `com`, so their last segment gives the letter. */
function getInitial({ label, package: packageName }: AppIconProps['app']): string {
  const [initial = ''] = label === packageName ? label.slice(label.lastIndexOf('.') + 1) : label;
  return initial.toUpperCase();
}

/** Loads when it is rendered. An app without an icon gets a tile with its initial. */
export function AppIcon({ device, app, size = 44 }: AppIconProps): ReactElement {
  const palette = usePalette();
  const uri = useAppIconUri(device, app.package);
  const tone = FALLBACK_TONES[app.package.length % FALLBACK_TONES.length] ?? 'accent';
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  const backgroundColor = getTint(palette[uri === null ? tone : 'neutral']);
  return (
    <View aria-hidden style={[styles.tile, shape, !uri && { backgroundColor }]}>
      {!!uri && <Image source={{ uri }} fadeDuration={0} style={shape} />}
      {uri === null && (
        <Text
          variant="title"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {getInitial(app)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
