import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { EventChannel } from '@domain/EventChannel';
import type { TokenStorage } from '@domain/services/deviceServices';
import { clubSchema, currentMemberSchema, type Club, type RouteOutput } from '@stickside/contract';

import type { Credentials } from './api/ApiClient';
import { defineStoredValue, type DeviceStorage } from './storage/DeviceStorage';

const sessionSchema = z.object({ club: clubSchema, member: currentMemberSchema.nullable() });

/** A member's session, or with `member: null` a guest's. */
export type Session = z.infer<typeof sessionSchema>;

const storedSession = defineStoredValue({
  key: 'session',
  schema: sessionSchema.nullable(),
  defaultValue: null,
});

/** Holds the current session and its token. Without a session the app shows Welcome. */
export class SessionManager {
  /** Cached responses no longer belong to the user. */
  readonly identityChanged = new EventChannel();
  readonly ended = new EventChannel<'signedOut' | 'expired'>();
  private previewedClubId: string | undefined;

  private constructor(
    readonly store: StoreApi<Session | null>,
    private readonly tokenStorage: TokenStorage,
    private token: string | null,
  ) {}

  static async restore(
    storage: DeviceStorage,
    tokenStorage: TokenStorage,
  ): Promise<SessionManager> {
    const store = storage.getStore(storedSession);
    if (!store.getState()?.member) return new SessionManager(store, tokenStorage, null);
    const token = await tokenStorage.readToken().catch(() => null);
    if (token === null) store.setState(null, true);
    return new SessionManager(store, tokenStorage, token);
  }

  getCredentials(): Credentials {
    return { token: this.token, clubId: this.store.getState()?.club.id ?? this.previewedClubId };
  }

  getMemberId(): string | undefined {
    return this.store.getState()?.member?.id;
  }

  async startMemberSession({ token, member, club }: RouteOutput<'verifyCode'>): Promise<void> {
    await this.tokenStorage.writeToken(token);
    this.replaceSession({ club, member }, token);
  }

  /** Lets requests read the club `clubId` before its guest session starts. */
  previewClub(clubId: string): void {
    this.previewedClubId = clubId;
    this.identityChanged.emit();
  }

  startGuestSession(club: Club): void {
    this.replaceSession({ club, member: null }, null);
  }

  /** Stores newer details of the current user and club. Those of another session are ignored. */
  refresh({ club, member }: Partial<Session>): void {
    const session = this.store.getState();
    if (!session) return;
    this.store.setState(
      {
        club: club?.id === session.club.id ? club : session.club,
        member: member && member.id === session.member?.id ? member : session.member,
      },
      true,
    );
  }

  disableModule(moduleName: keyof Club['modules']): void {
    const club = this.store.getState()?.club;
    if (club)
      this.refresh({ club: { ...club, modules: { ...club.modules, [moduleName]: false } } });
  }

  async end(reason: 'signedOut' | 'expired'): Promise<void> {
    this.replaceSession(null, null);
    this.ended.emit(reason);
    await this.tokenStorage.clearToken();
  }

  private replaceSession(session: Session | null, token: string | null): void {
    this.token = token;
    this.identityChanged.emit();
    this.store.setState(session, true);
  }
}
