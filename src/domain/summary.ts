// All that a summary is written from. A change in any of it asks for a new one.
import type { ForecastSnapshot, Language, Level, WindUnit } from './model';
import { isActive, partsAhead, type Warning } from './warnings/timeline';
import { inLanguage } from './wording/language';

/** A time that the feed does not give is null. */
export interface SummaryWarning {
  phenomenon: string;
  level: Level;
  startsAt: number | null;
  endsAt: number | null;
  text: string;
}

export interface SummaryOptions {
  /** False where there may be warnings that are not listed. */
  warningsChecked: boolean;
  windUnit: WindUnit;
}

export interface SummaryRequest extends SummaryOptions {
  snapshot: ForecastSnapshot;
  warnings: SummaryWarning[];
  language: Language;
  /** A text's "today" holds on this date alone. */
  date: string;
  /** The demo's, so that one scenario never shows another's text. */
  scenario?: string;
}

export const summaryWarnings = (
  timeline: Warning[],
  language: Language,
  now: number
) =>
  timeline
    .filter((warning) => isActive(warning, now))
    .map((warning): SummaryWarning => ({
      phenomenon: warning.phenomenon,
      level: warning.level,
      startsAt: warning.noStart ? null : warning.startsAt,
      endsAt: warning.noEnd ? null : warning.endsAt,
      text: partsAhead(warning, now)
        .map(({ description }) => inLanguage(description, language))
        .join('\n'),
    }));
