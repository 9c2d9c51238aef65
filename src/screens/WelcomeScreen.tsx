import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import { BodyText, Brand, Heading } from '@components/common/text';
import { PillButton, TextButton } from '@components/common/buttons';
import { Icon } from '@components/common/Icon';
import { Card, CENTRED, Stack } from '@components/common/layout';
import { StatusBars } from '@components/common/StatusBars';
import { TownIllustration } from '@components/location/TownIllustration';
import { useAppDispatch, useFormat } from '@hooks/store';
import { useLocating } from '@hooks/useLocating';
import { choosingBegan } from '@store/location/locationEvents';

const Sky = styled.ScrollView.attrs({ contentContainerStyle: { flexGrow: 1 } })(
  ({ theme }) => ({
    backgroundColor: theme.colours.townSky,
  })
);
const Top = styled(Stack)<{ $inset: number }>(({ $inset }) => ({
  paddingTop: $inset,
}));
const Name = styled(Brand)({ paddingTop: SPACE.xl });
const Scene = styled.View({ flexGrow: 1, minHeight: 220 });
const Street = styled.View<{ $inset: number }>(({ theme, $inset }) => ({
  marginTop: -1,
  paddingHorizontal: SPACE.l,
  paddingBottom: $inset + SPACE.xl,
  backgroundColor: theme.colours.townNear,
}));
const Question = styled(Card)({
  width: '100%',
  maxWidth: 600,
  alignSelf: 'center',
  alignItems: 'center',
  gap: SPACE.m,
});
const Disc = styled.View(({ theme }) => ({
  ...CENTRED,
  width: 80,
  height: 80,
  marginTop: -56,
  borderRadius: RADIUS.round,
  backgroundColor: theme.colours.selected,
}));

export const WelcomeScreen = () => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  const { dark } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { step, follow } = useLocating();
  return (
    <Sky>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Top $inset={top}>
        <StatusBars />
        <Name role="heading" $align="center" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </Name>
      </Top>
      <Scene>
        <TownIllustration />
      </Scene>
      <Street $inset={bottom}>
        <Question $fill="bar">
          <Disc>
            <Icon name="pin" size={34} />
          </Disc>
          <Heading $align="center">{t('welcome.title')}</Heading>
          <BodyText $align="center">{t('welcome.text')}</BodyText>
          <PillButton
            testID="use-my-location"
            label={t(step === 'idle' ? 'location.use' : 'location.locating')}
            onPress={follow}
          />
          <TextButton
            testID="choose-place"
            label={t('welcome.choosePlace')}
            onPress={() => dispatch(choosingBegan({ first: true }))}
          />
        </Question>
      </Street>
    </Sky>
  );
};
