import { memo, useCallback, useRef } from 'react';
import { TextInput } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { FONTS, MAX_FONT_SCALE, RADIUS, SPACE, TEXT } from '@assets/theme';
import { MAX_QUERY_LENGTH } from '@config/limits';
import { useFormat } from '@hooks/store';
import { BodyText } from '../common/text';
import { IconButton } from '../common/buttons';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/layout';

interface Props {
  query: string;
  onChange(query: string): void;
  onSubmit(): void;
}

const Field = styled(Row)(({ theme }) => ({
  borderRadius: RADIUS.field,
  paddingLeft: SPACE.m,
  backgroundColor: theme.colours.input,
}));
const Input = styled(TextInput)(({ theme }) => ({
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingVertical: 0,
  fontFamily: FONTS.regular,
  fontSize: TEXT.body.size * theme.ownFontScale,
  color: theme.colours.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
}));

const ClearButton = memo(IconButton);

export const SearchField = ({ query, onChange, onSubmit }: Props) => {
  const { t } = useFormat();
  const { colours, dark } = useTheme();
  const input = useRef<TextInput>(null);
  const clear = useCallback(() => {
    onChange('');
    input.current?.focus();
  }, [onChange]);
  return (
    <Stack>
      <BodyText $weight="bold" $tone="title">
        {t('search.label')}
      </BodyText>
      <Field>
        <Icon name="search" size={20} />
        <Input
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
      </Field>
    </Stack>
  );
};
