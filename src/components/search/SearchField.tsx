import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FONTS, MAX_FONT_SCALE } from '@assets/theme';
import { MAX_QUERY_LENGTH } from '@config/limits';
import { useText } from '@hooks/runtime';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/layout';

interface Props {
  query: string;
  onChange(query: string): void;
  onSubmit(): void;
}

export const SearchField = ({ query, onChange, onSubmit }: Props) => {
  const t = useText();
  const { colours, dark, ownFontScale } = useTheme();
  const input = useRef<TextInput>(null);
  const clear = () => {
    onChange('');
    input.current?.focus();
  };
  return (
    <Stack>
      <AppText weight="bold" tone="title">
        {t('search.label')}
      </AppText>
      <Row style={[styles.field, { backgroundColor: colours.input }]}>
        <Icon name="search" size={20} />
        <TextInput
          ref={input}
          testID="search-input"
          aria-label={t('search.label')}
          value={query}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colours.secondary}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          enterKeyHint="search"
          submitBehavior="submit"
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            { color: colours.text, fontSize: 16 * ownFontScale },
          ]}
        />
        {query !== '' && (
          <IconButton
            testID="clear-query"
            icon="close"
            label={t('search.clear')}
            onPress={clear}
          />
        )}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  field: { borderRadius: 6, paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
