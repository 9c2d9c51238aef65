import type { ForecastSnapshot, Language } from '@domain/model';
import type { SummaryOptions, SummaryWarning } from '@domain/summary';

export interface SummaryService {
  /** Plain text; rejects with a RequestFailure. */
  summarise(
    snapshot: ForecastSnapshot,
    warnings: SummaryWarning[],
    language: Language,
    options: SummaryOptions
  ): Promise<string>;
}
