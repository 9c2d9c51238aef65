import type { ForecastSnapshot, Language, Warning } from '@domain/model';

export interface SummaryService {
  /** Plain text; rejects with a RequestFailure. */
  summarise(
    snapshot: ForecastSnapshot,
    warnings: Warning[],
    language: Language
  ): Promise<string>;
}
