import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { BodyText, Brand, Heading } from '@components/common/text';
import { PillButton, TextButton } from '@components/common/buttons';
import { Icon } from '@components/common/Icon';
import { Card, Disc, Fill } from '@components/common/layout';
import { StatusBars } from '@components/common/StatusBars';
import { TextUpTo } from '@components/common/TextUpTo';
import { TownIllustration } from '@components/location/TownIllustration';
import { useAppDispatch, useFormat } from '@hooks/store';
import { useLocating } from '@hooks/useLocating';
import { useStatusBar } from '@hooks/useStatusBar';
import { choosingBegan } from '@store/location/locationEvents';

const Sky = styled(Fill)<{ $inset: number }>(({ theme, $inset }) => ({
  paddingTop: $inset,
  backgroundColor: theme.colours.townSky,
}));
const Name = styled(Brand)({ paddingTop: SPACE.l, textAlign: 'center' });
// The picture gives way first, and then the text scrolls: the buttons stay in view.
const Scene = styled.View({ flexGrow: 1, minHeight: 12, marginTop: 32 });
const Street = styled.View<{ $inset: number }>(({ theme, $inset }) => ({
  flexShrink: 1,
  marginTop: -1,
  paddingHorizontal: SPACE.l,
  paddingBottom: $inset + SPACE.xl,
  backgroundColor: theme.colours.townNear,
}));
const Question = styled(Card)({
  flexShrink: 1,
  width: '100%',
  maxWidth: 600,
  alignSelf: 'center',
  alignItems: 'center',
  gap: SPACE.m,
});
const OnEdge = styled(Disc)({ marginTop: -56 });

export const WelcomeScreen = () => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  useStatusBar();
  const { top, bottom } = useSafeAreaInsets();
  const { step, follow } = useLocating();
  return (
    <Sky $inset={top}>
      <StatusBars />
      <Name maxFontSizeMultiplier={1.2}>{t('common.appName')}</Name>
      <Scene>
        <TownIllustration />
      </Scene>
      <Street $inset={bottom}>
        <Question $fill="bar">
          <OnEdge $size={80} $fill="selected">
            <Icon name="pin" size={34} />
          </OnEdge>
          <TextUpTo scale={1.5}>
            <Heading $align="center">{t('welcome.title')}</Heading>
            <ScrollView tabIndex={0} persistentScrollbar>
              <BodyText $align="center">{t('welcome.text')}</BodyText>
            </ScrollView>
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
          </TextUpTo>
        </Question>
      </Street>
    </Sky>
  );
};
