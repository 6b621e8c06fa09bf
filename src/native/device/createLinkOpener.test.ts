import { buildMapsUrl } from './createLinkOpener';

const destination = { name: 'Veld (1) & 2', address: 'Duinweg 5', lat: 52.1, lng: 4.3 };
const withoutCoordinates = { ...destination, lat: null, lng: null };

describe('buildMapsUrl', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?ll=52.1,4.3&q=Veld%20%281%29%20%26%202'],
    ['android', 'geo:0,0?q=52.1,4.3(Veld%20%281%29%20%26%202)'],
  ] as const)('labels the coordinates on %s', (platform, expectedUrl) => {
    expect(buildMapsUrl(platform, destination)).toBe(expectedUrl);
  });

  it.each([
    ['ios', 'https://maps.apple.com/?q=Duinweg%205'],
    ['android', 'geo:0,0?q=Duinweg%205'],
  ] as const)('searches for the address without coordinates on %s', (platform, expectedUrl) => {
    expect(buildMapsUrl(platform, withoutCoordinates)).toBe(expectedUrl);
  });

  it.each([null, ''])('searches for the name when the address is %j', address => {
    const url = buildMapsUrl('android', { ...withoutCoordinates, name: 'Kievit', address });

    expect(url).toBe('geo:0,0?q=Kievit');
  });

  it('accepts zero as a coordinate', () => {
    expect(buildMapsUrl('ios', { ...destination, lng: 0 })).toContain('ll=52.1,0&');
  });
});
