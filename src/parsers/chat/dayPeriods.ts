/** Each value is the first of the 12 consecutive hours that a marker can stand for. */
const AM = 0;
const MIDDAY = 6;
const PM = 12;
const NIGHT = 18;

/** One row for each set of markers that can occur together in a file. */
// prettier-ignore
const MARKER_SETS: Record<string, Record<string, number>> = {
  upperCase: { AM, PM },
  lowerCase: { am: AM, pm: PM },
  dotted: { 'a.m.': AM, 'p.m.': PM, 'a. m.': AM, 'p. m.': PM },
  upperCaseDotted: { 'A.M.': AM, 'P.M.': PM, 'A. M.': AM, 'P. M.': PM },
  afrikaans: { 'vm.': AM, 'nm.': PM },
  albanian: { 'p.d.': AM, 'm.d.': PM, 'e paradites': AM, 'e pasdites': PM },
  amharic: { 'ጥዋት': AM, 'ከሰዓት': PM },
  arabic: {
    'ص': AM, 'م': PM, 'فجرًا': AM, 'صباحًا': AM, 'في الصباح': AM, 'ظهرًا': MIDDAY, 'بعد الظهر': PM,
    'مساءً': PM, 'في المساء': NIGHT, 'منتصف الليل': NIGHT, 'ليلاً': NIGHT, 'ليلًا': NIGHT,
  },
  burmese: { 'နံနက်': AM, 'ညနေ': PM },
  chinese: {
    '凌晨': AM, '清晨': AM, '早上': AM, '上午': AM, '中午': MIDDAY, '下午': PM, '傍晚': PM,
    '晚上': NIGHT, '午夜': NIGHT, '半夜': NIGHT,
  },
  czechAndSlovene: { 'dop.': AM, 'odp.': PM, 'pop.': PM },
  finnish: { 'ap.': AM, 'ip.': PM },
  german: {
    morgens: AM, 'vorm.': AM, vormittags: AM, mittags: MIDDAY, 'nachm.': PM, nachmittags: PM,
    abends: PM, nachts: NIGHT, Mitternacht: NIGHT,
  },
  greek: { 'π.μ.': AM, 'μ.μ.': PM, 'πμ': AM, 'μμ': PM, 'ΠΜ': AM, 'ΜΜ': PM },
  hausa: { SF: AM, YM: PM },
  hebrew: { 'לפנה״צ': AM, 'אחה״צ': PM },
  hindi: {
    'पूर्वाह्न': AM, 'अपराह्न': PM, 'पू': AM, 'अ': PM, 'सुबह': AM, 'दोपहर': MIDDAY, 'शाम': PM,
    'रात': NIGHT, 'मध्यरात्रि': NIGHT,
  },
  hungarian: { 'de.': AM, 'du.': PM },
  irish: { 'r.n.': AM, 'i.n.': PM },
  japanese: { '午前': AM, '午後': PM },
  korean: {
    '새벽': AM, '아침': AM, '오전': AM, '정오': MIDDAY, '낮': MIDDAY, '오후': PM, '저녁': PM,
    '밤': NIGHT, '자정': NIGHT,
  },
  lao: { 'ກ່ອນທ່ຽງ': AM, 'ຫຼັງທ່ຽງ': PM },
  latvian: { 'priekšp.': AM, 'pēcp.': PM },
  lithuanian: { 'priešpiet': AM, popiet: PM },
  malay: { PG: AM, PTG: PM },
  malayAndIndonesianWords: {
    pagi: AM, siang: MIDDAY, 'tengah hari': MIDDAY, sore: PM, petang: PM, malam: NIGHT,
    'tengah malam': NIGHT,
  },
  macedonian: { 'претпл.': AM, 'попл.': PM },
  persian: { 'ق.ظ.': AM, 'ب.ظ.': PM, 'قبل\u200cازظهر': AM, 'بعدازظهر': PM },
  portuguese: {
    'da madrugada': AM, 'da manhã': AM, 'meio-dia': MIDDAY, 'da tarde': PM, 'da noite': NIGHT,
    'meia-noite': NIGHT,
  },
  russian: {
    'ДП': AM, 'ПП': PM, 'утра': AM, 'полд.': MIDDAY, 'дня': MIDDAY, 'вечера': PM, 'ночи': NIGHT,
    'полн.': NIGHT,
  },
  spanish: {
    'de la madrugada': AM, 'de la mañana': AM, 'del mediodía': MIDDAY, 'de la tarde': PM,
    'de la noche': NIGHT,
  },
  swedish: { fm: AM, em: PM },
  thai: { 'ก่อนเที่ยง': AM, 'หลังเที่ยง': PM },
  turkish: { 'ÖÖ': AM, 'ÖS': PM },
  turkishWords: {
    sabah: AM, 'öğleden önce': AM, 'öğle': MIDDAY, 'öğleden sonra': PM, 'akşamüstü': PM,
    'akşam': PM, gece: NIGHT, 'gece yarısı': NIGHT,
  },
  ukrainian: { 'дп': AM, 'пп': PM },
  uzbek: { TO: AM, TK: PM },
  vietnamese: { SA: AM, CH: PM },
};

export interface DayPeriod {
  markerSet: string;
  firstHour: number;
}

export const DAY_PERIODS = new Map(
  Object.entries(MARKER_SETS).flatMap(([markerSet, markers]) =>
    Object.entries(markers).map(([marker, firstHour]): [string, DayPeriod] => [
      marker,
      { markerSet, firstHour },
    ]),
  ),
);

/** Words such as "at", "year" and "o'clock", which do not affect the time. */
export const FILLER_WORDS = new Set(
  'at à às a las alle om um kl kl. klo Uhr h s г. ч. р. в น. เวลา BE'.split(' '),
);
