import { AppText, Caption, Heading } from '@components/common/AppText';
import { Stack } from '@components/common/layout';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { useText, useRuntime } from '@hooks/runtime';

export const AboutScreen = () => {
  const t = useText();
  const { version, build } = useRuntime().platform;
  return (
    <Screen title={t('about.title')}>
      <ScrollBody>
        <Stack $gap={2}>
          <Heading size={24}>{t('common.appName')}</Heading>
          <Caption>{t('about.version', { version })}</Caption>
        </Stack>
        <AppText>{t('home.credit')}</AppText>
        <SectionHead title={t('about.privacyTitle')} />
        <AppText>{t('about.privacy')}</AppText>
        {build.summaryUrl && <AppText>{t('about.summaryPrivacy')}</AppText>}
        <SectionHead title={t('about.creditsTitle')} />
        {t('about.credits', { returnObjects: true }).map((credit) => (
          <Caption key={credit}>{credit}</Caption>
        ))}
      </ScrollBody>
    </Screen>
  );
};
