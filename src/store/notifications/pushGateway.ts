import { Mutex } from 'async-mutex';
import { v4 as uuid } from 'uuid';
import { findNews, withStormTold, type Storm } from '@domain/warnings/news';
import { stormText } from '@domain/wording/notification';
import type { Platform } from '@platform/types';
import { dateOf } from '@utils/clock';
import { notificationAccessRead } from '../device/deviceSlice';
import { reporting } from '../failures/failureThunks';
import { selectUserPlaces } from '../places/selectors';
import { refreshResource } from '../resources/resourceThunks';
import { selectFormatter } from '../settings/selectors';
import type { AppStore } from '../state';
import { selectWarnings } from '../warnings/selectors';
import { stormsSeen } from './seenStormsSlice';

type WarningHandler = (storm: Storm & { id: string }) => Promise<void>;

export interface PushGateway {
  /** Asks for permission. The token is null where the system refuses. */
  register(): Promise<string | null>;
  /** Called once for each new storm; if it rejects, again at the next check. */
  onWarning(handler: WarningHandler): void;
  showLocal: WarningHandler;
  /** There is no push vendor, so this is how it learns of warnings. */
  poll(): Promise<void>;
}

/**
 * Where the record cannot be saved, `sent` stands still, so a later run gives
 * the same storm the same id and replaces its notification in silence. The
 * start is left out, since each reissue moves it.
 */
const idOf = ({ worst, warnings }: Storm, sent: number) => {
  const end = Math.max(...warnings.map(({ endsAt }) => endsAt));
  const lastDay = warnings.some(({ noEnd }) => noEnd) ? 'open' : dateOf(end);
  return [worst.phenomenon, worst.level, lastDay, sent].join('|');
};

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

  const announceNews = async () => {
    const allowed = await mayNotify();
    const state = getState();
    const { value, fetchedAt } = selectWarnings(state);
    const { places, sent } = state.seenStorms;
    if (!value || !fetchedAt || !(allowed || places.length > 0)) return;

    const news = findNews(
      value.alerts,
      selectUserPlaces(state),
      places,
      fetchedAt
    );
    const current = news.storms.filter(({ warnings }) =>
      warnings.some(({ endsAt }) => endsAt > Date.now())
    );
    const seen = { places: news.told, sent };
    const ids: string[] = [];
    for (const storm of allowed ? current : []) {
      const kind = idOf(storm, sent);
      const id = `${kind}|${ids.filter((each) => each === kind).length}`;
      ids.push(kind);
      const showing = Promise.all(
        handlers.map((handle) => handle({ ...storm, id }))
      );
      // One that fails is left untold, so the next check tries again.
      if (await dispatch(reporting('notify', showing, null))) {
        seen.places = withStormTold(seen.places, storm);
        seen.sent = sent + 1;
      }
    }
    dispatch(stormsSeen(seen));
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
    showLocal: async (storm) => {
      const format = selectFormatter(getState());
      const { title, body } = stormText(storm, format, Date.now());
      await notifier.show({
        id: storm.id,
        title: build.demo ? `${format.t('common.demo')} · ${title}` : title,
        body,
        channelName: format.t('tabs.warnings'),
      });
    },
    poll: async () => {
      await dispatch(refreshResource('warnings', null));
      await lock.runExclusive(announceNews);
    },
  };
};
