import * as v from 'valibot';
import { OPEN_WARNING_SPAN } from '@config/limits';
import { forecastDays } from '@domain/weather/days';
import { upcomingSteps } from '@domain/weather/steps';
import { round } from '@utils/numbers';
import { readEnvelope } from '../failure';
import { readWith, requestJson } from '../http';
import type { SummaryService } from './summaryService';

const Reply = v.object({
  text: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(1500),
    v.check((text) => text.split(/\s+/).length <= 120)
  ),
});

const iso = (time: number) => new Date(time).toISOString();

/** Sends no place, area or position: see docs/summary-endpoint.md. */
export const createHttpSummaryService = (url: string): SummaryService => ({
  summarise: async ({ issuedAt, points }, warnings, language, options) => {
    const now = Date.now();
    const body = {
      language,
      ...options,
      forecast: {
        issuedAt: iso(issuedAt),
        hours: upcomingSteps(points, now).map((step) => ({
          time: iso(step.time),
          airTemp: step.airTemp,
          feelsLike: step.feelsLike,
          windSpeed: step.windSpeed,
          windGust: step.windGust,
          precip: step.precip,
          conditionCode: step.conditionCode,
        })),
        days: forecastDays(points, [], now).map((day) => ({
          date: day.date,
          min: day.min,
          max: day.max,
          precip: day.precip === null ? null : round(day.precip, 1),
          conditionCode: day.condition,
        })),
      },
      warnings: warnings.map(({ startsAt, endsAt, ...warning }) => ({
        ...warning,
        startsAt: iso(startsAt ?? now),
        endsAt: iso(endsAt ?? now + OPEN_WARNING_SPAN),
        untilFurtherNotice: endsAt === null,
      })),
    };
    const reply = await requestJson(url, { body });
    return readWith((json) => readEnvelope(Reply, json).text)(reply);
  },
});
