/** Recognises column names, in English and the other languages that anglers' logs come in. */
import { foldText } from '../../text';
import { LENGTH_UNIT_PATTERN, WEIGHT_UNIT_PATTERN } from './sizeCell';

const LATITUDE = 'latitude|latitud|latitudine|lattitude|lat|breitengrad|breite|緯度|위도';
const LONGITUDE = 'longitude|longitud|longitudine|long|lon|lng|langengrad|経度|경도';
const POSITION_PREFIX =
  '(gps|spot|site|catch|location|start|deploy|center|centre|decimal|dd|dec|dm|ddm|dms|n|s|e|w|north|south|east|west)?';
const POSITION_SUFFIX =
  '(decimal|dec|degrees?|deg|dd|ddm|dm|dms|minutes|wgs84|nad83|gda\\d*|north|south|east|west|[nsewd]|x|y){0,4}';
const HEMISPHERE = 'hemisphere|hemi?|direction|dir|ref';
const SIZE_PREFIX = '(fish|catch|est|estimated|approx|measured)?';
const LENGTH =
  '(total|fork)?length|len|size|tl|fl|lange|laenge|grosse|groesse|longueur|taille|lengte|langd|lengde|lunghezza|comprimento|talla|longitud|pituus|длина|サイズ|全長|体長';
const WEIGHT = 'weight|wt|wgt|mass|gewicht|poids|peso|vikt|vekt|paino|waga|вес|重さ|重量';

/** Words that make a header be about something other than the fish. */
const NOT_THE_FISH =
  '(?!.*(lure|bait|rod|line|leader|hook|jig|sinker|trip|boat|vessel|session|day|total(weight|wt)|avg|average|mean|min|max|limit|target|count|number|unit))';

/**
 * For each field, patterns for the key of a header (see `getHeaderKey`), best first. A column goes
 * to the first field that matches it.
 */
const HEADER_PATTERN_SOURCES = {
  id: ['creelid'],
  latMinutes: [`(${LATITUDE})(min|mins|minutes?)`],
  lonMinutes: [`(${LONGITUDE})(min|mins|minutes?)`],
  latSeconds: [`(${LATITUDE})(sec|secs|seconds?)`],
  lonSeconds: [`(${LONGITUDE})(sec|secs|seconds?)`],
  latHemisphere: [`(${LATITUDE})(${HEMISPHERE})|ns|nors|northsouth`],
  lonHemisphere: [`(${LONGITUDE})(${HEMISPHERE})|ew|eorw|eastwest`],
  // iNaturalist puts the true position of an obscured observation in its private columns.
  lat: [
    'privatelatitude',
    `${POSITION_PREFIX}(${LATITUDE})${POSITION_SUFFIX}`,
    '.*latitude.*|y|pointy|ycoord',
  ],
  lon: [
    'privatelongitude',
    `${POSITION_PREFIX}(${LONGITUDE})${POSITION_SUFFIX}`,
    '.*longitude.*|x|pointx|xcoord',
  ],
  position: [
    '(gps)?(coordinates?|coords?|position|koordinaten|coordonnees|coordenadas)|gps(location)?|lat(itude)?(lon|long|lng|longitude)|wkt|geometry',
  ],
  scientificName: ['(species)?(scientific|latin|sci)(name)?|taxon(name)?'],
  species: [
    '(species)?commonname',
    '(fish|catch)?(species|specie)(name|caught)?',
    'fish(type|name|caught|kind)?|(type|kind)offish|catch(name|type)?|speciesguess',
    'especies?|especes?|poisson|fischart|fisch|art|vissoort|soort|vis|fiskart|laji|gatunek|pesce|peixe|pez|вид|рыба|魚種|어종',
    '(fish)?species(id|code)',
    `${NOT_THE_FISH}.*species.*`,
  ],
  date: [
    '(catch|caught|capture|fishing|trip|event|local)?(date(and)?time|timestamp)(utc|local)?|caught(at|on)|observedon',
    '(catch|caught|capture|fishing|trip|event|observation)?date(caught|ofcatch|fished|ofcapture)?([dmy]{3,8})?',
    'datum|fecha|data|dato|pvm|дата|日付|日時|날짜|when',
    '(?!.*(update|creat|birth|modif|upload|end))(date.+|.+date(time)?)',
    'observedonstring|created(at|on)?',
  ],
  time: [
    '(catch|caught|capture|local|event)?time(caught|ofcatch|observedat|local|utc|gmt|24h|hhmm)?',
    'hora|heure|uhrzeit|zeit|tijd|tid|ora|aika|время|時刻|時間|시간',
    'hour|timeofday|starttime',
  ],
  halfDay: ['am(or)?pm'],
  timeZone: ['utcoffset', 'timezone|tz|zonahoraria|zeitzone|fuseauhoraire'],
  year: ['year|yr'],
  month: ['month'],
  day: ['day|date'],
  lengthUnit: [`(${LENGTH})units?`],
  weightUnit: [`(${WEIGHT})units?`],
  length: [
    `${SIZE_PREFIX}(${LENGTH})(offish)?(in)?(${LENGTH_UNIT_PATTERN}){0,3}`,
    'inches|cm|mm',
    `${NOT_THE_FISH}.*length.*`,
  ],
  weight: [
    `${SIZE_PREFIX}(${WEIGHT})(offish)?(in)?(${WEIGHT_UNIT_PATTERN}|and){0,3}`,
    '(fish)?(lbs?|pounds|kgs?|kilos|grams)(oz)?',
    `${NOT_THE_FISH}(?!.*(oz|ounces)$).*weight.*`,
  ],
  ounces: ['(fish)?(weight|wt)?(oz|ozs|ounces)'],
  bait: [
    'baits?(used|name)?|bait(or|and)?lures?(used)?|lures?(or|and)?baits?(used)?|hookbait',
    '(lures?|fly|flies)(used|name)?|(bait|lure|fly)(type|pattern)',
    'cebos?|carnadas?|senuelo|appats?|leurre|koder|koeder|aas|bete|agn|esca|isca|наживка|приманка|エサ|餌|ルアー',
  ],
  released: [
    '(catch(and|n)?)?released?(yn)?|cr|candr|kept(or)?released|released(or)?kept|disposition|capturaysuelta',
  ],
  kept: ['(kept|keep|harvested|retained)(yn)?'],
  quantity: [
    'quantity|qty|count|(amount|number|no|num)(of)?(fish|caught)|fishcount|cantidad|anzahl',
  ],
  place: [
    '(fishing)?spot(name)?|(location|place|site)(name|guess)?',
    'lake(name)?|river|water(body)?(name)?|bodyofwater|venue|mark|where|area|beach|pond',
    'lugar(depesca)?|lieu|ort|gewasser|plats|plaats|luogo|local|место|場所|ポイント',
    'location(id|code)',
  ],
  notes: [
    '(catch|fish)?(notes?|comments?|remarks?)',
    'memo|desc|description|details|cmt|notas?|notizen|notiz|bemerkung(en)?|beschreibung|remarques?|commentaires?|comentarios?|opmerkingen|kommentar|заметки|メモ|備考',
  ],
  name: [
    '(waypoint|wpt|wp|point|mark)?name|title|label|waypoint|nom|nombre|nome|naam|namn|название|名前|이름',
    '.*(reef|site|wreck|spot|structure|attractor|ramp|fad|deployment|feature).*name',
    'reef|wreck|structure|fad|.*name',
  ],
};

export type Field = keyof typeof HEADER_PATTERN_SOURCES;

export const FIELDS = Object.keys(HEADER_PATTERN_SOURCES) as Field[];

const HEADER_PATTERNS = new Map(
  FIELDS.map((field) => [
    field,
    HEADER_PATTERN_SOURCES[field].map((source) => new RegExp(`^(${foldText(source)})$`)),
  ]),
);
const ANY_HEADER_PATTERN = new RegExp(
  `^(${foldText(Object.values(HEADER_PATTERN_SOURCES).flat().join('|'))})$`,
);
const MAX_HEADER_LENGTH = 60;

/** Lower case without accents, spaces or punctuation: `Length (")` and `LengthIn` are "lengthin". */
export function getHeaderKey(header: string): string {
  return foldText(header.slice(0, MAX_HEADER_LENGTH))
    .replace(/["”″]/g, 'in')
    .replace(/ß/g, 'ss')
    .replace(/[\s!-/:-@[-`{-~°º’（）\ufffd]/g, '');
}

export function namesPoundsAndOunces(header: string): boolean {
  return /(lbs?|pounds)(and)?(oz|ounces)$/.test(getHeaderKey(header));
}

export function countKnownHeaders(cells: string[]): number {
  return new Set(cells.map(getHeaderKey).filter((key) => ANY_HEADER_PATTERN.test(key))).size;
}

/** The indexes of the `headers` that can hold `field`, best first. */
export function findColumns(headers: string[], field: Field): number[] {
  // "Notes (optional)" is tried again without its remark.
  const keyLists = headers.map((header) => [header, header.split(/[([]/)[0]].map(getHeaderKey));
  const columns = (HEADER_PATTERNS.get(field) ?? []).flatMap((pattern) =>
    keyLists.flatMap((keys, column) => (keys.some((key) => pattern.test(key)) ? [column] : [])),
  );
  return [...new Set(columns)];
}
