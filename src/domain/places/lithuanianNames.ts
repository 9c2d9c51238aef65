/** Towns abroad as Lithuanian writes them, by place code. Model-translated. */
// prettier-ignore
export const LITHUANIAN_NAMES = new Map(Object.entries({
  aizkraukle: 'Aizkrauklė', aluksne: 'Alūksnė', bauska: 'Bauskė', cesis: 'Cėsys',
  daugavpils: 'Daugpilis', dobele: 'Duobelė', gulbene: 'Gulbenė', kraslava: 'Kraslava',
  kuldiga: 'Kuldyga', liepaja: 'Liepoja', rezekne: 'Rėzeknė', riga: 'Ryga',
  salaspils: 'Salaspilis', talsi: 'Talsai', tukums: 'Tukumas',
  ventspils: 'Ventspilis',
  haapsalu: 'Hapsalu', kuressaare: 'Kuresarė', parnu: 'Pernu', rakvere: 'Rakverė',
  tallinn: 'Talinas', viljandi: 'Viljandis', voru: 'Veru',
  augustow: 'Augustavas', bialystok: 'Balstogė', chelm: 'Chelmas', elblag: 'Elbingas',
  elk: 'Elkas', gizycko: 'Gižyckas', ketrzyn: 'Kentšinas', lomza: 'Lomža',
  lublin: 'Liublinas', olsztyn: 'Olštynas', plock: 'Plockas', punsk: 'Punskas',
  radom: 'Radomas', sejny: 'Seinai', siedlce: 'Sedlcai', suwalki: 'Suvalkai',
  warszawa: 'Varšuva', zamosc: 'Zamostė',
}));
