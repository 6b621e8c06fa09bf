import { parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    '52.1025, 4.2805',
    ' 52.1025 4.2805\n',
    '52.1025,4.2805',
    '(52.1025, 4.2805)',
    '52,1025 4,2805',
    '52,1025, 4,2805',
    '52,1025,4,2805',
    '52,1025; 4,2805',
    '52.10250° N, 4.28050° E',
    '52,10250° N, 4,28050° O',
    '52,1025 NB 4,2805 OL',
    'N 52.1025 E 4.2805',
    `52°06'09.0"N 4°16'49.8"E`,
    '52° 6′ 9″ N, 4° 16′ 49,8″ E',
    '52°6’9”n 4°16’49.8”e',
    `N 52° 06.150' E 004° 16.830'`,
    'https://www.google.com/maps/@52.1025,4.2805,17z',
    'https://www.google.com/maps/place/Club/@52.2,4.1,15z/data=!3d51.9!4d4.4!8m2!3d52.1025!4d4.2805!16s',
    'https://www.google.com/maps/search/?api=1&query=52.1025%2C4.2805',
    'https://www.google.com/maps/search/52.1025,+4.2805?entry=tts',
    'https://www.google.com/maps/dir/?api=1&origin=51.9,4.4&destination=52.1025,4.2805',
    'https://maps.google.com/?ll=52.2,4.1&q=52.1025,4.2805',
    'https://maps.apple.com/?address=Duinweg%2012&ll=52.1025,4.2805&q=100%',
    'Sportpark\nhttps://maps.apple.com/place?coordinate=52.1025%2C4.2805&name=Sportpark',
    'geo:52.1025,4.2805;u=35',
    'geo:0,0?q=52.1025,4.2805(Sportpark)',
  ])('parses %j', text => {
    expect(parseCoordinates(text)).toEqual({ lat: 52.1025, lng: 4.2805 });
  });

  it.each([
    '-34.5, -0.25',
    '−34,5 −0,25',
    `34°30'S 0°15'W`,
    `-34°30', -0°15'`,
    '34,5° Z, 0,25° W',
    'geo:-34.5,-0.25',
  ])('parses south and west in %j', text => {
    expect(parseCoordinates(text)).toEqual({ lat: -34.5, lng: -0.25 });
  });

  it.each([
    '',
    '52.1025',
    '52,10',
    '52.1, 4.2, 7.3',
    '91.5, 4.2',
    '52.1, 181.5',
    `52°61'N 4°16'E`,
    '4.28 E, 52.10 N',
    'Duinweg 12, 2584 AB',
    'geo:0,0?q=Duinweg+12',
    'https://maps.app.goo.gl/aB3dE6',
    'https://maps.apple.com/?q=12,+5th+Avenue&sll=52.1,4.2',
    'https://www.google.com/maps/dir/Leiden/Delft/@52.08,4.4,11z',
  ])('returns undefined for %j', text => {
    expect(parseCoordinates(text)).toBeUndefined();
  });
});
