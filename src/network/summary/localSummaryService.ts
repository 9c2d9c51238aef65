import { RequestFailure } from '../failure';
import type { SummaryService } from './summaryService';

const TEXT = {
  en: 'This is a sample summary with fixed text. The next two days bring changeable weather, with brighter spells between bands of cloud and a little precipitation at times. A moderate south-westerly wind will make it feel cooler than the thermometer says, most of all near the coast. Nights stay several degrees colder than afternoons. Later in the week the temperature changes little, so dress in layers and check the warnings before a longer trip.',
  lt: 'Tai pavyzdinė apžvalga, jos tekstas nesikeičia. Artimiausias dvi paras orai bus permainingi: pragiedrulius keis debesų juostos, protarpiais numatoma nedidelių kritulių. Pūs vidutinio stiprumo pietvakarių vėjas, todėl atrodys vėsiau, nei rodo termometras, ypač pajūryje. Naktimis bus keliais laipsniais šalčiau nei dienomis. Vėliau temperatūra keisis nedaug, tad verta rengtis keliais sluoksniais, o prieš ilgesnę kelionę peržiūrėti galiojančius įspėjimus ir pasitikrinti, kokia bus kelių būklė.',
};

/** The demo's summary. The "summary-down" scenario answers as a 500 would. */
export const createLocalSummaryService = (
  scenario: string
): SummaryService => ({
  summarise: async (_snapshot, _warnings, language) => {
    if (scenario.includes('summary-down'))
      throw new RequestFailure('unavailable', 'The summary-down scenario', {
        status: 500,
      });
    return TEXT[language];
  },
});
