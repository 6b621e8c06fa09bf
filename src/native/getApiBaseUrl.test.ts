import { getDevServerUrl } from './getApiBaseUrl';

describe('getDevServerUrl', () => {
  it.each([
    ['the Android emulator', 'http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:3000'],
    ['adb reverse', 'http://localhost:8081/index.bundle', 'http://localhost:3000'],
    ['Wi-Fi', 'http://192.168.1.20:8082/index.bundle', 'http://192.168.1.20:3000'],
    ['IPv6', 'http://[fd00::1]:8081/index.bundle', 'http://[fd00::1]:3000'],
  ])("uses Metro's host with %s", (_connection, bundleUrl, expectedUrl) => {
    expect(getDevServerUrl(bundleUrl)).toBe(expectedUrl);
  });

  it('uses localhost for an embedded bundle', () => {
    expect(getDevServerUrl('assets://index.android.bundle')).toBe('http://localhost:3000');
  });
});
