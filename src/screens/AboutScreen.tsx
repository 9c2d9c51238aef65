import { LISTS } from '@i18n/index';
import { Stack } from '@components/common/layout';
import { ListRow } from '@components/common/ListRow';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { BodyText, Caption, Figure } from '@components/common/text';
import { FailureList } from '@components/settings/FailureList';
import { useAppDispatch, useBuild, useFormat } from '@hooks/store';
import { appVersion, openPrivacyPolicy } from '@store/device/deviceThunks';

export const AboutScreen = () => {
  const { t, language } = useFormat();
  const dispatch = useAppDispatch();
  const { sendsSummary, hasPrivacyPolicy } = useBuild();
  return (
    <Screen title={t('about.title')}>
      <ScrollBody>
        <Stack $gap="hair">
          <Figure role="heading" $tone="title">
            {t('common.appName')}
          </Figure>
          <Caption>
            {t('about.version', { version: dispatch(appVersion()) })}
          </Caption>
        </Stack>
        <BodyText>{t('home.credit')}</BodyText>
        <SectionHead title={t('about.privacyTitle')} />
        <BodyText>{t('about.privacy')}</BodyText>
        {sendsSummary && <BodyText>{t('about.summaryPrivacy')}</BodyText>}
        {hasPrivacyPolicy && (
          <ListRow
            testID="privacy-policy"
            role="link"
            title={t('about.privacyPolicy')}
            trailingIcon="next"
            onPress={() => dispatch(openPrivacyPolicy())}
          />
        )}
        <SectionHead title={t('about.creditsTitle')} />
        {LISTS[language].credits.map((credit) => (
          <Caption key={credit}>{credit}</Caption>
        ))}
        <FailureList />
      </ScrollBody>
    </Screen>
  );
};
