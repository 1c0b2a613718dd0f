import { foldText } from '../../../../domain/turkishText';
import { joinPatterns } from '../../text/patterns';

// Every pattern here is matched against folded text.

export const EVENT_WORD = joinPatterns(
  /\b(?:sampiyona|kupa|turnuva|yaris|musabaka|lig(?:i|ler|leri)?\b|oyunlari|olimpiyat|birinciligi|final|eleme|secme)/,
  /\b(?:kamp(?!us)|kurs|seminer|egitim|sinav|calistay|toplanti|kongre|genel kurul|festival|senli[kg]|toren)/,
  /\b(?:eta[pb]|aya[kg]|maraton|kosu|ralli|tirmanis|guresleri|turu\b|regatta)/,
  /\b(?:cup|open|championship|grand prix|grand slam|trophy|games|challenge|masters|tour\b)/,
);

/** It is a holiday only without an `EVENT_WORD`: "Zafer Bayramı Kupası" is an event. */
export const HOLIDAY = joinPatterns(
  /\b(?:bayram|tatil|ar[ei]fe|yilbasi|yeni yil|ramazan|kandil)/,
  /\b(?:dayanisma|birlik|anma) gunu|\bulusal egemenlik|\bataturk'?u anma/,
);

export const CANCELLATION = /\biptal|\bcancell?ed|(?:^|\()ertelen(?:di|mistir)(?:$|\))|\bileri bir tarih/;

/** A row of a download list, or a note on the file itself. */
export const PROGRAMME_NOTE =
  /\bfaa?liyet (?:program|takvim)|^(?:son )?(?:guncelle|reviz|onay|yayi[mn]|hazirlan|olustur|tarih)\w*(?: tarihi)?\W*$/;

const PROVINCES = `adana adiyaman afyon afyonkarahisar agri aksaray amasya ankara antalya ardahan artvin aydin
  balikesir bartin batman bayburt bilecik bingol bitlis bolu burdur bursa canakkale cankiri corum denizli
  diyarbakir duzce edirne elazig erzincan erzurum eskisehir gaziantep antep giresun gumushane hakkari hatay
  igdir isparta istanbul izmir kahramanmaras maras karabuk karaman kars kastamonu kayseri kilis kirikkale
  kirklareli kirsehir kocaeli konya kutahya malatya manisa mardin mersin mugla mus nevsehir nigde ordu
  osmaniye rize sakarya samsun sanliurfa urfa siirt sinop sirnak sivas tekirdag tokat trabzon tunceli usak van
  yalova yozgat zonguldak`;
const HOST_DISTRICTS = `alanya belek bodrum cesme erciyes fethiye foca gebze izmit kapadokya kemer kusadasi
  manavgat marmaris palandoken sarikamis uludag urla`;

export const TOWN = new RegExp(`\\b(?:${`${PROVINCES} ${HOST_DISTRICTS}`.split(/\s+/).join('|')})\\b`);

function listCountryNames(): string[] {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const regionNames = new Intl.DisplayNames('tr', { type: 'region', fallback: 'none' });
  return letters
    .flatMap((first) => letters.flatMap((second) => regionNames.of(first + second) ?? []))
    .map(foldText)
    .filter((name) => /^[a-z ]+$/.test(name));
}

export const OTHER_PLACE = new RegExp(
  `\\b(?:${listCountryNames().join('|')}|abd|kktc|ingiltere|online|cevrim ?ici)\\b`,
);
