import { memo, useCallback, useRef } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FONTS, MAX_FONT_SCALE, RADIUS, SPACE, TEXT } from '@assets/theme';
import { MAX_QUERY_LENGTH } from '@config/limits';
import { useFormat } from '@hooks/store';
import { BodyText } from '../common/text';
import { IconButton } from '../common/buttons';
import { Icon } from '../common/Icon';
import { themedStyles } from '../common/styles';

interface Props {
  query: string;
  onChange(query: string): void;
  onSubmit(): void;
}

const useStyles = themedStyles(({ colours, ownFontScale }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    borderRadius: RADIUS.field,
    paddingLeft: SPACE.m,
    backgroundColor: colours.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT.body.size * ownFontScale,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

const ClearButton = memo(IconButton);

export const SearchField = ({ query, onChange, onSubmit }: Props) => {
  const { t } = useFormat();
  const { colours, dark } = useTheme();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const clear = useCallback(() => {
    onChange('');
    input.current?.focus();
  }, [onChange]);
  return (
    <>
      <BodyText $weight="bold" $tone="title">
        {t('search.label')}
      </BodyText>
      <View style={styles.field}>
        <Icon name="search" size={20} />
        <TextInput
          style={styles.input}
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
        />
        {query !== '' && (
          <ClearButton
            testID="clear-query"
            icon="close"
            label={t('search.clear')}
            onPress={clear}
          />
        )}
      </View>
    </>
  );
};
