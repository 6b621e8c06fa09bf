import { randomUUID } from 'node:crypto';

import type { ClubContext } from '../../../context';
import { matchAnyId } from '../../../db/expressions';
import { writeInBatches } from '../../../db/writeInBatches';
import { createTextKey } from '../../../textKeys';
import type { MatchEntry } from './MatchEntry';

interface LocationValues {
  id: string;
  parentId: string | null;
  name: string;
  address: string | null;
}

type LocationNames = Pick<MatchEntry, 'locationName' | 'pitchName'>;

const pitchSuffixPattern = /^(.+?)(?:,| [-–]) ((?:pitch|veld|field) \w{1,2})$/i;

function createLocationKey({ parentId, name }: Pick<LocationValues, 'parentId' | 'name'>): string {
  return `${parentId ?? ''} ${createTextKey(name)}`;
}

/** Finds the locations and pitches that rows name, and collects those that do not exist yet. */
export class LocationResolver {
  /** Each location comes before its pitches. */
  readonly newLocations: LocationValues[] = [];
  /** The stored locations that had no address, with that of the file. */
  readonly updatedLocations: LocationValues[] = [];
  private readonly newIds = new Set<string>();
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
    const formerNames = await db
      .selectFrom('formerLocationNames')
      .select(['locationId', 'name'])
      .where('locationId', '=', matchAnyId(locations.map(location => location.id)))
      .orderBy('locationId')
      .execute();
    for (const { locationId, name } of formerNames) resolver.addFormerName(locationId, name);
    return resolver;
  }

  private addLocation(location: LocationValues): void {
    this.locationsById.set(location.id, location);
    this.locationsByKey.set(createLocationKey(location), location);
  }

  /** A location that has `name` now takes precedence. */
  private addFormerName(locationId: string, name: string): void {
    const location = this.locationsById.get(locationId);
    if (location && !this.findByName(name, location.parentId))
      this.locationsByKey.set(createLocationKey({ ...location, name }), location);
  }

  private findByName(name: string, parentId: string | null = null): LocationValues | undefined {
    return this.locationsByKey.get(createLocationKey({ parentId, name }));
  }

  private findOrCreateId(name: string, parentId: string | null = null): string {
    const storedLocation = this.findByName(name, parentId);
    if (storedLocation) return storedLocation.id;
    const location = { id: randomUUID(), parentId, name, address: null };
    this.addLocation(location);
    this.newLocations.push(location);
    this.newIds.add(location.id);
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

  /** Splits "Oak Park - Pitch 2", unless a location has that name. A pitch alone is one of the match's ground. */
  private resolveNames(
    { locationName, pitchName }: LocationNames,
    storedIds: string[],
  ): LocationNames {
    const name = locationName ?? (pitchName && (this.findRoot(storedIds[0])?.name ?? pitchName));
    if (!name) return {};
    if (pitchName && createTextKey(pitchName) !== createTextKey(name))
      return { locationName: name, pitchName };
    const [, groundName = name, suffix] = this.findByName(name)
      ? []
      : (pitchSuffixPattern.exec(name) ?? []);
    return { locationName: groundName, pitchName: suffix };
  }

  /** Whether a match with the locations `storedIds` agrees with `names`. */
  isAtLocation(names: LocationNames, storedIds: string[]): boolean {
    const { locationName, pitchName } = this.resolveNames(names, storedIds);
    if (!locationName) return true;
    const root = this.findByName(locationName);
    if (!root) return false;
    return pitchName
      ? storedIds.includes(this.findByName(pitchName, root.id)?.id ?? '')
      : storedIds.some(id => this.findRoot(id) === root);
  }

  /** Returns the locations that a match has after the import. */
  resolveIds(names: LocationNames, storedIds: string[]): string[] {
    const { locationName, pitchName } = this.resolveNames(names, storedIds);
    if (!locationName || this.isAtLocation(names, storedIds)) return storedIds;
    const rootId = this.findOrCreateId(locationName);
    if (!pitchName) return [rootId];
    // The pitch replaces the first location. The others, such as a changing room, stay.
    const idsWithinRoot = storedIds.filter(id => this.findRoot(id)?.id === rootId);
    return [this.findOrCreateId(pitchName, rootId), ...idsWithinRoot.slice(1)];
  }

  /** Gives the row's address to its location, unless that has one. */
  addAddress(entry: MatchEntry): void {
    if (!entry.address || !entry.locationName) return;
    const location = this.findByName(this.resolveNames(entry, []).locationName ?? '');
    if (!location || location.address) return;
    location.address = entry.address;
    if (!this.newIds.has(location.id)) this.updatedLocations.push(location);
  }

  listFullNames(ids: string[]): string[] {
    return ids
      .flatMap(id => this.locationsById.get(id) ?? [])
      .map(location => this.getFullName(location));
  }

  saveLocations({ db, club }: ClubContext): Promise<void> {
    const locations = [...this.newLocations, ...this.updatedLocations];
    return writeInBatches(locations, batch =>
      db
        .insertInto('locations')
        .values(batch.map(location => ({ ...location, clubId: club.id })))
        .onConflict(conflict =>
          conflict
            .column('id')
            .doUpdateSet(eb => ({ address: eb.ref('excluded.address') }))
            .where('locations.address', 'is', null),
        ),
    );
  }
}
