import { fold } from '@utils/text';
import { stemOfName, stemsOfTyped } from './grammar';

// Names in other languages that no spelling rule leads to, by place code.
const NAMES: Record<string, string> = {
  vilnius: 'Wilno Wilna Vilna Viļņa Вильно Вильна Вільня',
  kaunas: 'Kowno Kovno Kauen Kauņa Ковно',
  klaipeda: 'Memel Kłajpeda Мемель',
  siauliai: 'Szawle Schaulen Šauļi Шавли Шауляй',
  panevezys: 'Poniewież Ponewiesch Поневеж',
  alytus: 'Olita',
  marijampole: 'Mariampol',
  kedainiai: 'Kiejdany',
  ukmerge: 'Wiłkomierz',
  taurage: 'Tauroggen Taurogi',
  telsiai: 'Telsze',
  silute: 'Heydekrug',
  palanga: 'Połąga Polangen',
  druskininkai: 'Druskieniki Друскеники',
  salcininkai: 'Soleczniki',
  svencionys: 'Święciany',
  trakai: 'Troki',
  'neringa-nida': 'Nidden',
  riga: 'Ryga',
  daugavpils: 'Daugpilis',
  liepaja: 'Liepoja',
  tallinn: 'Talinas',
  warszawa: 'Varšuva Warsaw Warschau',
  bialystok: 'Balstogė',
  suwalki: 'Suvalkai',
  sejny: 'Seinai',
  punsk: 'Punskas',
  augustow: 'Augustavas',
};

const CODES = new Map(
  Object.entries(NAMES).flatMap(([code, names]) =>
    names.split(' ').map((name) => [fold(name), code] as const)
  )
);

const CODES_BY_STEM = new Map(
  [...CODES].map(([name, code]) => [stemOfName(name), code])
);

export const codeOfForeignName = (foldedName: string) => CODES.get(foldedName);

/** "Rygoje", "Varšuvos". */
export const codeOfInflectedForeignName = (foldedName: string) =>
  stemsOfTyped(foldedName)
    .map((stem) => CODES_BY_STEM.get(stem))
    .find(Boolean);
