import type { BuildSettings } from '@config/build';
import { createLiveClient } from './lhmt/liveClient';
import type { Pauses } from './requestGate';
import { createStandInClient } from './standIn/standInClient';
import { createHttpSummaryService } from './summary/httpSummaryService';
import { createLocalSummaryService } from './summary/localSummaryService';
import type { SummaryService } from './summary/summaryService';
import type { WeatherClient } from './weatherClient';

export interface Providers {
  client: WeatherClient;
  summary: SummaryService | null;
}

/** The only place that chooses between live and stand-in. */
export const createProviders = (
  build: BuildSettings,
  pauses?: Pauses,
  onReply?: () => void
): Providers =>
  build.demo
    ? {
        client: createStandInClient(build.demoScenario),
        summary: createLocalSummaryService(build.demoScenario),
      }
    : {
        client: createLiveClient(build, pauses, onReply),
        summary: build.summaryUrl
          ? createHttpSummaryService(build.summaryUrl)
          : null,
      };
