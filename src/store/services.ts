import type { Providers } from '@network/providers';
import type { Platform } from '@platform/types';
import type { DiskCache } from './resources/diskCache';

/** What thunks are given to reach the outside world. */
export interface Services extends Providers {
  platform: Platform;
  diskCache: DiskCache;
}
