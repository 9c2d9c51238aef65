import { failureText } from '@domain/wording/failures';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { shareFailures } from '@store/failures/failureThunks';
import { TextButton } from '../common/buttons';
import { Stack } from '../common/layout';
import { SectionHead } from '../common/SectionHead';
import { BodyText, Caption } from '../common/text';
import { showToast } from '../common/Toasts';

export const FailureList = () => {
  const { t, dated } = useFormat();
  const dispatch = useAppDispatch();
  const log = useAppSelector((state) => state.failures.log);
  const share = async () => {
    if ((await dispatch(shareFailures())) === 'copied')
      showToast(t('about.copied'));
  };
  return (
    <Stack testID="failures" $gap="m">
      <SectionHead title={t('about.failuresTitle')} />
      <BodyText>
        {t(log.length > 0 ? 'about.failuresText' : 'about.noFailures')}
      </BodyText>
      {log.length > 0 && (
        <TextButton
          testID="share-failures"
          label={t('about.share')}
          onPress={share}
        />
      )}
      {log.map((failure, index) => (
        <Stack key={index} accessible testID="logged-failure" $gap="none">
          <Caption
            $tone="text"
            $weight="medium">{`${dated(failure.at)} · ${failure.task}`}</Caption>
          <Caption selectable>{failureText(failure)}</Caption>
        </Stack>
      ))}
    </Stack>
  );
};
