import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { strings } from '@/i18n';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';
import { radius, spacing } from './tokens';

interface Props extends TextInputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(props: Props) {
  return (
    <TextInputBox
      role="searchbox"
      aria-label={props.placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      leading={<Icon icon={Search} color="textTertiary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={strings.ui.clearSearch}
            variant="plain"
            color="textTertiary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      frameStyle={styles.frame}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 14, borderRadius: radius.full },
  input: { paddingHorizontal: spacing.sm + 2 },
});
