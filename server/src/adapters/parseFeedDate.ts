/** The unambiguous zone abbreviations of hockey countries that RFC 822 and `Date` lack. */
const offsetsByZoneName: Record<string, string | undefined> = {
  ART: '-0300',
  WET: '+0000',
  BST: '+0100',
  WEST: '+0100',
  CET: '+0100',
  MET: '+0100',
  MEZ: '+0100',
  CEST: '+0200',
  MEST: '+0200',
  MESZ: '+0200',
  EET: '+0200',
  SAST: '+0200',
  EEST: '+0300',
  PKT: '+0500',
  AWST: '+0800',
  MYT: '+0800',
  JST: '+0900',
  KST: '+0900',
  ACST: '+0930',
  AEST: '+1000',
  ACDT: '+1030',
  AEDT: '+1100',
  NZST: '+1200',
  NZDT: '+1300',
};

const zoneNamePattern = / ([A-Z]{3,5})$/;

/** Returns `dateText` as an ISO instant, or null. An unknown zone without an offset counts as UTC. */
export function parseFeedDate(dateText = ''): string | null {
  const [, zoneName = ''] = zoneNamePattern.exec(dateText) ?? [];
  const hasOffset = /:\d\d ?[+-]\d\d/.test(dateText);
  const offset = hasOffset ? '' : (offsetsByZoneName[zoneName] ?? '+0000');
  const date = [dateText, dateText.replace(zoneNamePattern, ` ${offset}`)]
    .map(text => new Date(text))
    .find(candidate => !Number.isNaN(candidate.getTime()));
  return date?.toISOString() ?? null;
}
