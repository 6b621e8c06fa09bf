import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { idSchema, maxFavouriteTeamCount } from '@stickside/contract';

import { defineStoredValue, type DeviceStorage } from './storage/DeviceStorage';

/** Team ids by club id. */
type TeamIdStore = StoreApi<Record<string, string[]>>;

const schema = z.record(z.string(), z.array(idSchema).max(maxFavouriteTeamCount));
const storedFavourites = defineStoredValue({ key: 'favourites', schema, defaultValue: {} });
const storedSubscriptions = defineStoredValue({
  key: 'teamSubscriptions',
  schema,
  defaultValue: {},
});

const noTeamIds: string[] = [];

/** The favourite teams of each club. They belong to the device, whoever is signed in. */
export class Favourites {
  readonly store: TeamIdStore;
  /** The favourites whose notifications are enabled. Release 1.0.0 stored none. */
  readonly subscriptionStore: TeamIdStore;

  constructor(
    storage: DeviceStorage,
    private readonly getClubId: () => string | undefined,
  ) {
    this.store = storage.getStore(storedFavourites);
    this.subscriptionStore = storage.getStore(storedSubscriptions);
  }

  getTeamIds(): string[] {
    return this.readIds(this.store);
  }

  getSubscribedTeamIds(): string[] {
    return this.readIds(this.subscriptionStore);
  }

  /** Also subscribes to the team. Returns false, and adds nothing, when the limit is reached. */
  addTeam(teamId: string): boolean {
    if (new Set([...this.getTeamIds(), teamId]).size > maxFavouriteTeamCount) return false;
    this.addId(this.store, teamId);
    this.addId(this.subscriptionStore, teamId);
    return true;
  }

  removeTeams(teamIds: string[]): void {
    this.removeIds(this.subscriptionStore, teamIds);
    this.removeIds(this.store, teamIds);
  }

  /** Enables or disables the notifications of the favourite `teamId`. */
  setSubscribed(teamId: string, isSubscribed: boolean): void {
    if (isSubscribed) this.addId(this.subscriptionStore, teamId);
    else this.removeIds(this.subscriptionStore, [teamId]);
  }

  private readIds(store: TeamIdStore): string[] {
    return store.getState()[this.getClubId() ?? ''] ?? noTeamIds;
  }

  private addId(store: TeamIdStore, teamId: string): void {
    const teamIds = this.readIds(store);
    if (!teamIds.includes(teamId)) this.writeIds(store, [...teamIds, teamId]);
  }

  private removeIds(store: TeamIdStore, removedIds: string[]): void {
    const teamIds = this.readIds(store);
    const remainingIds = teamIds.filter(teamId => !removedIds.includes(teamId));
    if (remainingIds.length < teamIds.length) this.writeIds(store, remainingIds);
  }

  private writeIds(store: TeamIdStore, teamIds: string[]): void {
    const clubId = this.getClubId();
    if (clubId) store.setState({ [clubId]: teamIds });
  }
}
