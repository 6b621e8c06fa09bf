import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { idSchema, maxFavouriteTeamCount } from '@stickside/contract';

import { defineStoredValue, type DeviceStorage } from './storage/DeviceStorage';

const storedFavourites = defineStoredValue({
  key: 'favourites',
  schema: z.record(z.string(), z.array(idSchema).max(maxFavouriteTeamCount)),
  defaultValue: {},
});

const noTeamIds: string[] = [];

/** The favourite teams of each club. They belong to the device, whoever is signed in. */
export class Favourites {
  readonly store: StoreApi<Record<string, string[]>>;

  constructor(
    storage: DeviceStorage,
    private readonly getClubId: () => string | undefined,
  ) {
    this.store = storage.getStore(storedFavourites);
  }

  getTeamIds(): string[] {
    return this.store.getState()[this.getClubId() ?? ''] ?? noTeamIds;
  }

  /** Returns false, and adds nothing, when the limit is reached. */
  addTeam(teamId: string): boolean {
    const teamIds = [...new Set([...this.getTeamIds(), teamId])];
    if (teamIds.length > maxFavouriteTeamCount) return false;
    this.setTeamIds(teamIds);
    return true;
  }

  removeTeams(teamIds: string[]): void {
    const remainingTeamIds = this.getTeamIds().filter(teamId => !teamIds.includes(teamId));
    if (remainingTeamIds.length < this.getTeamIds().length) this.setTeamIds(remainingTeamIds);
  }

  private setTeamIds(teamIds: string[]): void {
    const clubId = this.getClubId();
    if (clubId) this.store.setState({ [clubId]: teamIds });
  }
}
