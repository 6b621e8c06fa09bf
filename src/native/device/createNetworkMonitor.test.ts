import { createNetworkMonitor } from './createNetworkMonitor';

function setUpMonitor() {
  const library = { configure: jest.fn(), addEventListener: jest.fn() };
  return { library, monitor: createNetworkMonitor(library, 'https://club.example') };
}

describe('createNetworkMonitor', () => {
  it("probes the app's own server", () => {
    expect(setUpMonitor().library.configure).toHaveBeenCalledWith({
      reachabilityUrl: 'https://club.example/health',
      useNativeReachability: false,
    });
  });

  it.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as %s', (state, expectedStatus) => {
    const { library, monitor } = setUpMonitor();
    const listener = jest.fn();
    monitor.onStatusChange(listener);

    library.addEventListener.mock.calls[0][0](state);

    expect(listener).toHaveBeenCalledWith(expectedStatus);
  });
});
