import { foldedWords } from '@utils/text';

// Names in other languages that no spelling rule leads to, by place code.
const NAMES: Record<string, string> = {
  vilnius: 'Wilno Wilna Vilna Viļņa Вильно Вильна Вільня',
  kaunas: 'Kowno Kovno Kauen Kauņa Ковно',
  klaipeda: 'Memel Kłajpeda Мемель',
  siauliai: 'Szawle Schaulen Šauļi Шавли',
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

const BY_CODE = new Map(
  Object.entries(NAMES).map(([code, names]) => [code, foldedWords(names)])
);

export const foreignNamesOf = (code: string) => BY_CODE.get(code) ?? [];
