import { randomUUID } from 'node:crypto';

import type { ClubContext } from '../../../context';
import { createTextKey } from '../table/cellText';
import type { MatchEntry } from './readMatchEntries';

export interface LocationValues {
  id: string;
  parentId: string | null;
  name: string;
  address: string | null;
}

function createLocationKey({ parentId, name }: Pick<LocationValues, 'parentId' | 'name'>): string {
  return `${parentId ?? ''} ${createTextKey(name)}`;
}

/** Finds the locations and pitches that rows name, and collects those that do not exist yet. */
export class LocationResolver {
  /** Each location comes before its pitches. */
  readonly newLocations: LocationValues[] = [];
  private readonly locationsById = new Map<string | null | undefined, LocationValues>();
  private readonly locationsByKey = new Map<string, LocationValues>();

  static async load({ db, club }: ClubContext): Promise<LocationResolver> {
    const resolver = new LocationResolver();
    const locations = await db
      .selectFrom('locations')
      .select(['id', 'parentId', 'name', 'address'])
      .where('clubId', '=', club.id)
      .where('teamId', 'is', null)
      .orderBy('id')
      .execute();
    for (const location of locations) resolver.addLocation(location);
    return resolver;
  }

  private addLocation(location: LocationValues): void {
    this.locationsById.set(location.id, location);
    this.locationsByKey.set(createLocationKey(location), location);
  }

  private findOrCreateId(values: Omit<LocationValues, 'id'>): string {
    const storedLocation = this.locationsByKey.get(createLocationKey(values));
    if (storedLocation) return storedLocation.id;
    const location = { ...values, id: randomUUID() };
    this.addLocation(location);
    this.newLocations.push(location);
    return location.id;
  }

  private findRoot(locationId: string | undefined): LocationValues | undefined {
    const location = this.locationsById.get(locationId);
    return this.locationsById.get(location?.parentId) ?? location;
  }

  /** Returns "Veld 2 (Sportpark Duinrand)" for a pitch. */
  getFullName({ name, parentId }: LocationValues): string {
    const parent = this.locationsById.get(parentId);
    return parent ? `${name} (${parent.name})` : name;
  }

  /** Returns the locations that a match has after the import. */
  resolveIds({ locationName, pitchName, address }: MatchEntry, storedIds: string[]): string[] {
    const name = locationName ?? (pitchName && (this.findRoot(storedIds[0])?.name ?? pitchName));
    if (!name) return storedIds;
    const rootId = this.findOrCreateId({ parentId: null, name, address: address ?? null });
    const idsWithinRoot = storedIds.filter(id => this.findRoot(id)?.id === rootId);
    if (!pitchName || createTextKey(pitchName) === createTextKey(name)) {
      return idsWithinRoot.length > 0 ? storedIds : [rootId];
    }
    const pitchId = this.findOrCreateId({ parentId: rootId, name: pitchName, address: null });
    // The pitch replaces the first location. The others, such as a changing room, stay.
    return storedIds.includes(pitchId) ? storedIds : [pitchId, ...idsWithinRoot.slice(1)];
  }
}
