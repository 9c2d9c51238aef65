import { foldedWords } from '@utils/text';
import { LITHUANIAN_NAMES } from '../places/lithuanianNames';

// Names in other languages that no spelling rule leads to, by place code.
const NAMES = new Map(
  Object.entries({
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
    warszawa: 'Warsaw Warschau',
  })
);

export const foreignNamesOf = (code: string) => {
  const names = [LITHUANIAN_NAMES.get(code), NAMES.get(code)].filter(Boolean);
  return names.length > 0 ? foldedWords(names.join(' ')) : [];
};
