import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      aria-label={props.placeholder}
      role="searchbox"
      enterKeyHint="search"
      surface="card"
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" color="textTertiary" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md, marginRight: -spacing.xs },
});
