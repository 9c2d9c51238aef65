import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { AppText, Heading } from '@components/common/AppText';
import { PillButton, TextButton } from '@components/common/buttons';
import { Icon } from '@components/common/Icon';
import { Card, layout } from '@components/common/layout';
import { StatusBars } from '@components/common/StatusBars';
import { TownIllustration } from '@components/location/TownIllustration';
import { useAppDispatch, useText } from '@hooks/runtime';
import { useLocating } from '@hooks/useLocating';
import { introduced } from '@store/places/placesSlice';

export const WelcomeScreen = () => {
  const t = useText();
  const dispatch = useAppDispatch();
  const { colours, dark } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { step, follow } = useLocating();
  return (
    <ScrollView
      style={{ backgroundColor: colours.townSky }}
      contentContainerStyle={[styles.content, { paddingTop: top }]}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <StatusBars />
      <Heading
        size={40}
        weight="light"
        align="center"
        maxScale={1.2}
        style={styles.name}>
        {t('common.appName')}
      </Heading>
      <View style={styles.scene}>
        <TownIllustration />
      </View>
      <View
        style={[
          styles.ground,
          { backgroundColor: colours.townNear, paddingBottom: bottom + 24 },
        ]}>
        <Card $fill="bar" style={styles.card}>
          <View
            style={[
              styles.disc,
              layout.centred,
              { backgroundColor: colours.selected },
            ]}>
            <Icon name="pin" size={34} />
          </View>
          <Heading align="center">{t('welcome.title')}</Heading>
          <AppText align="center">{t('welcome.text')}</AppText>
          <PillButton
            testID="use-my-location"
            label={t(step === 'idle' ? 'location.use' : 'location.locating')}
            onPress={follow}
          />
          <TextButton
            testID="choose-place"
            label={t('welcome.choosePlace')}
            onPress={() => dispatch(introduced())}
          />
        </Card>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, minHeight: 220 },
  name: { paddingTop: 32 },
  ground: { marginTop: -1, paddingHorizontal: 20 },
  card: {
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 12,
  },
  disc: { width: 80, height: 80, borderRadius: 40, marginTop: -56 },
});
