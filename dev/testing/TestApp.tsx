import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenStackItem, type ScreenProps } from 'react-native-screens';

import type { AgendaItem, Club, CurrentMember, RecentResult } from '@stickside/contract';
import { App } from '@ui/app/App';

import { createFakeServices, type FakeServices } from '../createFakeServices';
import { FakeServer } from '../fakeServer/FakeServer';
import { getLocalInstant } from '../fakeServer/fixtures/activities';
import { clubFixture, memberFixture } from '../fakeServer/fixtures/session';
import { buildSessionItems } from '../storageItems';

const safeAreaMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

interface TestAppOptions {
  /** The kind of stored session. Defaults to the signed-in `memberFixture`. */
  user?: 'member' | 'guest' | 'none';
  member?: Partial<CurrentMember>;
  club?: Partial<Club>;
  favouriteTeamIds?: string[];
  agenda?: AgendaItem[];
  laterEvents?: AgendaItem[];
  results?: RecentResult[];
}

/** The whole app on a fake phone with a fake server, at noon on Thursday 11 March 2027, local time. */
export class TestApp {
  readonly server = new FakeServer();
  readonly services: FakeServices;

  constructor({
    user = 'member',
    favouriteTeamIds,
    agenda = [],
    laterEvents,
    results,
    ...overrides
  }: TestAppOptions = {}) {
    const session = {
      club: { ...clubFixture, ...overrides.club },
      member: user === 'member' ? { ...memberFixture, ...overrides.member } : null,
    };
    this.services = createFakeServices(
      this.server,
      user === 'none' ? {} : buildSessionItems(session, 'test-token', favouriteTeamIds),
    );
    this.services.clock.setTime(getLocalInstant('2027-03-11T12:00'));
    this.server.respond('getHealth', undefined);
    this.server.respond('listPotBalances', { items: [] });
    this.server.respond('getHome', {
      ...session,
      items: agenda,
      laterEvents,
      results,
      unknownTeamIds: [],
    });
    this.server.respond('setAttendance', ({ body }) => ({
      ...body,
      id: body.itemId,
      reason: body.reason ?? undefined,
      reply: body.reply ?? undefined,
      updatedAt: this.services.clock.now().toISOString(),
      isSuperseded: false,
    }));
  }

  async launch(): Promise<void> {
    render(
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <App services={this.services} />
      </SafeAreaProvider>,
    );
    // The first step reads the storage and renders; the second lets the first requests finish.
    await advanceTimers(0);
    await advanceTimers(50);
  }

  async setConnected(isConnected: boolean): Promise<void> {
    act(() => this.services.network.setConnected(isConnected));
    await advanceTimers(50);
  }

  /** Unmounts the app after its cache has been written, and launches it on the same storage. */
  async restart(): Promise<void> {
    await advanceTimers(2_000);
    screen.unmount();
    await this.launch();
  }
}

/** Runs the timers and promises of the next `durationMs` of simulated time. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the control with `name`, presses it, and lets the resulting requests finish. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(50);
}

export async function longPress(name: string | RegExp, role: string): Promise<void> {
  fireEvent(await screen.findByRole(role, { name }), 'longPress');
  await advanceTimers(50);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers(50);
}

export async function setSwitch(name: string | RegExp, isOn: boolean): Promise<void> {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
  await advanceTimers(50);
}

/** Sets a date (YYYY-MM-DD) or a time (HH:mm) through the button with `name`. */
export async function pickDateTime(name: string | RegExp, text: string): Promise<void> {
  await press(name);
  await enterText('Picked value', text);
  await press('Done');
}

/** Returns the props that the root stack gives its native screens, the top screen last. */
export function listStackScreens(): ScreenProps[] {
  return screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props);
}

export async function pullToRefresh(): Promise<void> {
  // Unfocused screens stay mounted, so the last control is the visible one.
  const [refreshControl] = screen.UNSAFE_getAllByType(RefreshControl).slice(-1);
  if (refreshControl) fireEvent(refreshControl, 'refresh');
  await advanceTimers(50);
}
