import type { ClubLocation } from '@stickside/contract';

interface Coordinates {
  lat: number;
  lng: number;
}

const numberSource = String.raw`\d+(?:\.\d+)?`;
const pairSource = String.raw`(-?${numberSource}),[+ ]*(-?${numberSource})`;

/** Where a link holds coordinates, best first: a pin precedes the centre of the map. */
const linkPatterns = [
  `^.*!3d(-?${numberSource})!4d(-?${numberSource})`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${pairSource}(?:[+ ]?\\(|[&#\\s]|$)`,
  `[?&]ll=${pairSource}`,
  `/(?:place|search)/${pairSource}(?:[/?]|$)`,
  `^geo:${pairSource}`,
  // The centre of a route's map is not its destination.
  `^(?!.*/dir/).*/@${pairSource}`,
].map(source => new RegExp(source, 'im'));

/** Sign, degrees, minutes and seconds. */
const angleSource = `(-?)(${numberSource})(?:°(?: ?(${numberSource})'(?: ?(${numberSource})")?)?)?`;
const anglePattern = new RegExp(angleSource);

/** A hemisphere letter precedes or follows its angle. Z and O are Dutch for south and east. */
const anglePairPatterns = [
  /^([^NSZ]+[NSZ])B?[,; ]*([^EWO]+[EWO])L?$/,
  /^([NSZ][^EWO]+?)[,; ]+([EWO].+)$/,
  /^([^,;A-Z]+)[,;]([^,;A-Z]+)$/,
  /^([^ A-Z]+) ([^ A-Z]+)$/,
];

function findPair(text: string, patterns: RegExp[]): string[] {
  return patterns.map(pattern => pattern.exec(text)?.slice(1)).find(Boolean) ?? [];
}

/** Returns decimal degrees, or NaN when `text` holds more than an angle and its hemisphere. */
function parseAngle(text: string): number {
  const [angle = '', sign, degrees, minutes = 0, seconds = 0] = anglePattern.exec(text) ?? [];
  const hemisphere = text.replace(angle, '').trim();
  if (!/^[NSZEWO]?$/.test(hemisphere) || Number(minutes) >= 60 || Number(seconds) > 60) return NaN;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign || /[SZW]/.test(hemisphere) ? -magnitude : magnitude;
}

function parseAnglePair(text: string): number[] {
  const normalizedText = (text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2'))
    .toUpperCase()
    .replace(/−/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();
  return findPair(normalizedText, anglePairPatterns).map(parseAngle);
}

function parseLink(link: string): number[] {
  const decodedLink = link.replace(/%(?:2[01BC8]|3A|40)/gi, decodeURIComponent);
  return findPair(decodedLink, linkPatterns).map(Number);
}

/**
 * Reads decimal degrees (with a point or a comma), degrees-minutes-seconds, or a Google Maps,
 * Apple Maps or `geo:` link. Returns undefined for anything else, such as a shortened link.
 */
export function parseCoordinates(text: string): Coordinates | undefined {
  const parsePair = /https?:|geo:/i.test(text) ? parseLink : parseAnglePair;
  // Six decimals are about 10 cm.
  const [lat = NaN, lng = NaN] = parsePair(text.trim()).map(angle => Number(angle.toFixed(6)));
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  // `geo:0,0?q=address` uses 0,0 for "no coordinates".
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : undefined;
}

/** Returns "52.1025, 4.2805", or an empty string for a location without coordinates. */
export function formatCoordinates({ lat, lng }: Pick<ClubLocation, 'lat' | 'lng'>): string {
  return lat === null || lng === null ? '' : `${lat}, ${lng}`;
}
