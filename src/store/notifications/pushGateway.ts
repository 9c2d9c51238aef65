import { Mutex } from 'async-mutex';
import { v4 as uuid } from 'uuid';
import { noticeOf, saysTheSame } from '@domain/tray';
import { findNews, toldBy } from '@domain/warnings/news';
import type { Platform } from '@platform/types';
import { unique } from '@utils/lists';
import { notificationAccessRead } from '../device/deviceSlice';
import { reporting } from '../failures/failureThunks';
import { selectUserPlaces } from '../places/selectors';
import { refreshResource } from '../resources/resourceThunks';
import { selectFormatter } from '../settings/selectors';
import type { AppStore } from '../state';
import { selectWarnings } from '../warnings/selectors';
import { stormsSeen } from './seenStormsSlice';
import { idFor, readShown, withTray, type Memo } from './trayMemo';

interface Post {
  id: string;
  memo: Memo;
  isNews: boolean;
}
type WarningHandler = (post: Post) => Promise<void>;

export interface PushGateway {
  /** Asks for permission. The token is null where the system refuses. */
  register(): Promise<string | null>;
  /** Called for news and for a change; if it rejects, again at the next check. */
  onWarning(handler: WarningHandler): void;
  showLocal: WarningHandler;
  /** There is no push vendor, so this is how it learns of warnings. */
  poll(evenOffline?: boolean): Promise<void>;
}

export const createLocalPushGateway = (
  { dispatch, getState }: AppStore,
  { notifier, build }: Platform
): PushGateway => {
  const handlers: WarningHandler[] = [];
  // Foreground and background share one JavaScript runtime, and so this lock.
  const lock = new Mutex();

  const mayNotify = async () => {
    if (!getState().settings.notifyWarnings) return false;
    const allowed = await dispatch(
      reporting('check notifications', notifier.isAllowed(), false)
    );
    dispatch(notificationAccessRead(allowed ? 'allowed' : 'blocked'));
    return allowed;
  };

  const post = (warning: Post) => {
    const posting = Promise.all(handlers.map((handle) => handle(warning)));
    return dispatch(reporting('notify', posting, null));
  };

  const updateTray = async () => {
    const allowed = await mayNotify();
    if (!allowed && !getState().seenStorms.postedAt) return;
    const listing = dispatch(reporting('read the tray', notifier.shown(), []));
    const tray = (await listing).map(readShown);

    const state = getState();
    const { value: bulletin, fetchedAt } = selectWarnings(state);
    if (!bulletin || !fetchedAt) return;
    const [places, now] = [selectUserPlaces(state), Date.now()];
    const situation = { bulletin, places, now, format: selectFormatter(state) };
    const seen = withTray(state.seenStorms, tray);
    const { news, told } = findNews(
      bulletin.alerts,
      places,
      seen.told,
      fetchedAt
    );
    // The last check may be hours old, and its storms over.
    const due = news.filter(
      ({ endsAt, noEnd }) => allowed && (noEnd || endsAt > now)
    );
    let { postedAt } = seen;

    for (const name of unique(
      [...due, ...tray].map((each) => each.phenomenon)
    )) {
      const isOwn = ({ phenomenon }: { phenomenon: string }) =>
        phenomenon === name;
      const own = tray.filter(isOwn);
      const { id = idFor(name), memo: shown } = own[0] ?? {};
      const notice = noticeOf(name, shown, situation);
      for (const spare of own.slice(notice ? 1 : 0))
        await dispatch(reporting('notify', notifier.remove(spare.id), null));
      const isNews = due.some(isOwn);
      if (!notice || (!isNews && shown && saysTheSame(shown, notice))) continue;

      const rows = isNews ? bulletin.alerts.filter(isOwn) : [];
      const added = toldBy(rows, places, fetchedAt);
      const said = [...told, ...added].filter(
        (each) => isOwn(each) && each.municipality in notice.ends
      );
      const memo = { ...notice, told: said, postedAt: Math.max(now, postedAt) };
      // One that fails is left untold, so the next check tries again.
      if (!(await post({ id, memo, isNews }))) continue;
      told.push(...added);
      postedAt = memo.postedAt;
    }
    const settled = findNews(bulletin.alerts, places, told, fetchedAt).told;
    dispatch(stormsSeen({ told: settled, postedAt }));
  };

  return {
    register: async () => {
      const granted = await dispatch(
        reporting('allow notifications', notifier.requestPermission(), false)
      );
      return granted
        ? (getState().settings.pushToken ?? `local-${uuid()}`)
        : null;
    },
    onWarning: (handler) => {
      handlers.push(handler);
    },
    showLocal: async ({ id, memo, isNews }) => {
      const format = selectFormatter(getState());
      const { title, body, expiresAt } = memo;
      await notifier.show({
        id,
        title: build.demo ? `${format.t('common.demo')} · ${title}` : title,
        body,
        sound: isNews,
        expiresAt,
        memo: JSON.stringify(memo),
        channelName: format.t('tabs.warnings'),
      });
    },
    poll: async (evenOffline) => {
      await dispatch(refreshResource('warnings', null, false, evenOffline));
      await lock.runExclusive(updateTray);
    },
  };
};
