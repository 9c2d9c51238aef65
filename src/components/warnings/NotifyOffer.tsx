import { memo } from 'react';
import { styled } from 'styled-components/native';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { setNotifications } from '@store/notifications/notificationThunks';
import { settingsChanged } from '@store/settings/settingsSlice';
import { PillButton, TextButton } from '../common/buttons';
import { Icon } from '../common/Icon';
import { Card, Row } from '../common/layout';
import { BodyText } from '../common/text';
import { showToast } from '../common/Toasts';

const Answers = styled(Row)({ justifyContent: 'flex-end' });

/** Stays on Home until it has had an answer, and never comes back. */
export const NotifyOffer = memo(() => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  if (useAppSelector((state) => state.settings.notifyOffered)) return null;
  const accept = async () => {
    const on = await dispatch(setNotifications(true));
    showToast(t(on ? 'notify.turnedOn' : 'notify.blocked'));
  };
  return (
    <Card testID="notify-offer" $fill="tinted">
      <Row $gap="m">
        <Icon name="bell" />
        <BodyText $flex="fill">{t('notify.offer')}</BodyText>
      </Row>
      <Answers $wrap $gap="l">
        <TextButton
          testID="notify-decline"
          label={t('notify.decline')}
          onPress={() => dispatch(settingsChanged({ notifyOffered: true }))}
        />
        <PillButton
          testID="notify-accept"
          label={t('notify.accept')}
          onPress={accept}
        />
      </Answers>
    </Card>
  );
});
