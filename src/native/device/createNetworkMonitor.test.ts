import { createNetworkMonitor } from './createNetworkMonitor';

function setUpMonitor() {
  const library = { configure: jest.fn(), addEventListener: jest.fn() };
  return { library, monitor: createNetworkMonitor(library) };
}

describe('createNetworkMonitor', () => {
  it("disables NetInfo's reachability probe", () => {
    const [configuration] = setUpMonitor().library.configure.mock.calls[0];

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as %s', (state, expectedStatus) => {
    const { library, monitor } = setUpMonitor();
    const listener = jest.fn();
    monitor.onStatusChange(listener);

    library.addEventListener.mock.calls[0][0](state);

    expect(listener).toHaveBeenCalledWith(expectedStatus);
  });

  it('ignores an event with an unchanged isConnected', () => {
    const { library, monitor } = setUpMonitor();
    const listener = jest.fn();
    monitor.onStatusChange(listener);
    const [emitState] = library.addEventListener.mock.calls[0];

    for (const isConnected of [true, true, false]) emitState({ isConnected });

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});
