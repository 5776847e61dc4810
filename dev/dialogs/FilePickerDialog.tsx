import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/spacing';

import { PanelButton } from '../panel/PanelButton';
import { panelPalette } from '../panel/panelPalette';
import { PanelText } from '../panel/PanelText';
import { SAMPLE_APKS } from '../samples/sampleApks';
import { SAMPLE_ARCHIVES } from '../samples/sampleArchives';
import { createTextFile, type SampleFile } from '../samples/sampleFile';
import { SAMPLE_PACKAGE_LISTS } from '../samples/samplePackageLists';
import type { SimulatedFiles } from '../simulatedFiles';
import { SystemDialog } from './SystemDialog';

interface FileGroup {
  icon: IconName;
  files: SampleFile[];
}

function getFileGroups(kind: 'app' | 'text', { savedFiles }: SimulatedFiles): FileGroup[] {
  if (kind === 'app') {
    return [
      { icon: 'android', files: Object.values(SAMPLE_APKS) },
      { icon: 'folder-zip-outline', files: Object.values(SAMPLE_ARCHIVES) },
    ];
  }
  const exportedFiles = savedFiles.map(({ name, text }) => ({
    ...createTextFile(name, text),
    description: 'Saved by Sysdeck',
  }));
  return [
    { icon: 'content-save-outline', files: exportedFiles },
    { icon: 'file-document-outline', files: Object.values(SAMPLE_PACKAGE_LISTS) },
  ];
}

export function FilePickerDialog({ files }: { files: SimulatedFiles }): ReactElement | null {
  const { picker } = files;
  const kind = picker.getOpenRequest();
  if (kind === null) return null;

  return (
    <SystemDialog
      icon="folder-outline"
      title="Choose a file"
      buttons={<PanelButton label="Cancel" onPress={() => picker.answerPrompt(null)} />}
    >
      {getFileGroups(kind, files).flatMap((group) =>
        group.files.map((file, index) => (
          <Pressable
            key={`${group.icon}/${index}`}
            role="button"
            aria-label={file.name}
            onPress={() => picker.answerPrompt(file)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            <MaterialCommunityIcons
              name={group.icon}
              size={24}
              color={panelPalette.textSecondary}
            />
            <View style={styles.labels}>
              <PanelText variant="monoRow">{file.name}</PanelText>
              <PanelText color="textTertiary">{file.description}</PanelText>
            </View>
          </Pressable>
        )),
      )}
    </SystemDialog>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { opacity: 0.7 },
  labels: { flex: 1 },
});
