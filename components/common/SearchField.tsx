import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { palette, radius, TOUCH_TARGET } from '@/theme/tokens';
import { Icon } from './Icon';
import { IconAction } from './IconAction';

const MAX_SEARCH_LENGTH = 100;

type Props = { label: string; value: string; onChange: (text: string) => void };

export const SearchField = memo(function SearchField({ label, value, onChange }: Props) {
  return (
    <Searchbar
      aria-label={label}
      role="searchbox"
      placeholder={label}
      placeholderTextColor={palette.inkMuted}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      icon={() => <Icon name="search-outline" size={20} />}
      searchAccessibilityLabel={`${label} field`}
      // Never shown, but the default needs Paper's own icons, which are not bundled.
      clearIcon={() => null}
      right={() =>
        value !== '' && <IconAction icon="close-circle" label="Clear search" onPress={() => onChange('')} />
      }
      style={styles.field}
      inputStyle={styles.input}
    />
  );
});

const styles = StyleSheet.create({
  field: { borderRadius: radius.md, backgroundColor: palette.ground },
  input: { minHeight: TOUCH_TARGET, paddingLeft: 0, color: palette.ink },
});
