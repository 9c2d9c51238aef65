import { Mutex } from 'async-mutex';
import { v4 as uuid } from 'uuid';
import type { Warning } from '@domain/model';
import { watchesUnder } from '@domain/warnings/areas';
import { pruneSeen, sight, stormsFor } from '@domain/warnings/news';
import { warningNotice } from '@domain/wording/warnings';
import type { Platform } from '@platform/types';
import { deviceChanged } from '../device/deviceSlice';
import { selectWatches } from '../places/selectors';
import { refreshResource } from '../resources/resourceThunks';
import { selectResource } from '../resources/selectors';
import { selectFormatter } from '../settings/selectors';
import type { AppStore } from '../state';
import { stormsSeen } from './seenStormsSlice';

type WarningHandler = (warning: Warning) => Promise<void>;

export interface PushGateway {
  /** Asks for permission. The token is null where the system refuses. */
  register(): Promise<string | null>;
  /** Called once for each new warning; if it rejects, again at the next check. */
  onWarning(handler: WarningHandler): void;
  showLocal(warning: Warning): Promise<void>;
}

/** There is no push vendor: this gateway learns of warnings by `poll`. */
export const createLocalPushGateway = (
  store: AppStore,
  { notifier, build }: Platform
) => {
  const handlers: WarningHandler[] = [];
  // Foreground and background share one JavaScript runtime, and so this lock.
  const lock = new Mutex();

  const announceNews = async () => {
    const state = store.getState();
    const now = Date.now();
    let seen = pruneSeen(state.seenStorms.storms, now);
    const allowed =
      state.settings.notifyWarnings &&
      (await notifier.isAllowed().catch(() => false));
    if (state.settings.notifyWarnings) {
      store.dispatch(deviceChanged({ notificationsBlocked: !allowed }));
    }

    const warnings =
      selectResource(state, 'warnings', null).value?.warnings ?? [];
    const watches = selectWatches(state);
    const storms = allowed ? stormsFor(warnings, watches, now) : [];
    for (const storm of storms) {
      const sighting = sight(storm, { seen, storms, watches, now });
      try {
        if (sighting.isNews)
          await Promise.all(handlers.map((handle) => handle(storm)));
        seen = sighting.seen;
      } catch {
        // Left unseen, so the next check tries again.
      }
    }
    store.dispatch(stormsSeen(seen));
  };

  const gateway: PushGateway = {
    register: async () => {
      const granted = await notifier.requestPermission().catch(() => false);
      return granted
        ? (store.getState().settings.pushToken ?? `local-${uuid()}`)
        : null;
    },
    onWarning: (handler) => {
      handlers.push(handler);
    },
    showLocal: (warning) => {
      const state = store.getState();
      const format = selectFormatter(state);
      const { title, body } = warningNotice(
        warning,
        watchesUnder(warning, selectWatches(state)),
        format
      );
      return notifier.show({
        id: warning.id,
        title: build.demo ? `${format.t('common.demo')} · ${title}` : title,
        body,
        channelName: format.t('tabs.warnings'),
      });
    },
  };

  return {
    ...gateway,
    poll: async () => {
      await store.dispatch(refreshResource('warnings', null));
      await lock.runExclusive(announceNews);
    },
  };
};
