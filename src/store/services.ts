import type { Providers } from '@network/providers';
import type { Platform } from '@platform/types';
import type { PushGateway } from './notifications/pushGateway';
import type { DiskCache } from './resources/diskCache';
import type { AppStore } from './state';

/** What thunks are given to reach the outside world. */
export interface Services extends Providers {
  platform: Platform;
  diskCache: DiskCache;
  records: { sync(store: AppStore): Promise<void>; acceptDamage(): void };
  push: PushGateway;
  updateWidget(inBackground: boolean): Promise<void>;
}
