export interface RotaMatch {
  startsAtMs: number;
  /** The families that can take a task, in a stable order. */
  availableFamilyIds: string[];
}

/** A task, and the family that has it. The turns of one match share their `match` object. */
export interface Turn {
  match: RotaMatch;
  titleKey: string;
  familyId?: string;
}

const weekMs = 7 * 24 * 60 * 60 * 1000;
const maxSpreadPassCount = 3;

/** Keeps a rounding error from counting as an improvement. */
const minCostReduction = 1e-9;

/** Returns the first item with the lowest key. Keys are compared element by element. */
export function findMinimum<Item>(
  items: Item[],
  getKey: (item: Item) => number[],
): Item | undefined {
  const compareKeys = (first: number[], second: number[]): number =>
    first.map((value, index) => value - (second[index] ?? 0)).find(Boolean) ?? 0;
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => compareKeys(first.key, second.key))[0]?.item;
}

/** Grows as `turns` are closer in time to `match`. */
function getProximityCost(turns: Turn[], match: RotaMatch): number {
  return turns.reduce((cost, turn) => {
    const weekCount = Math.abs(turn.match.startsAtMs - match.startsAtMs) / weekMs;
    return cost + 1 / (1 + weekCount) ** 2;
  }, 0);
}

class RotaPlanner {
  private readonly turnsByFamilyId = new Map<string | undefined, Turn[]>();

  constructor(existingTurns: Turn[]) {
    for (const turn of existingTurns) this.setFamily(turn, turn.familyId);
  }

  /** One family never gets the same task twice in a match: it has one car for two driver tasks. */
  assignTurn(turn: Turn): void {
    const { match, titleKey } = turn;
    const familyIds = match.availableFamilyIds.filter(id =>
      this.listTurns(id).every(other => other.match !== match || other.titleKey !== titleKey),
    );
    const familyId = findMinimum(familyIds, id => {
      const turns = this.listTurns(id);
      return [
        turns.filter(other => other.match === match).length,
        turns.length,
        turns.filter(other => other.titleKey === titleKey).length,
        getProximityCost(turns, match),
      ];
    });
    this.setFamily(turn, familyId);
  }

  /** Swaps the families of two turns wherever that spreads their dates. Returns whether it did. */
  spreadTurns(turns: Turn[]): boolean {
    let hasSwapped = false;
    for (const [index, first] of turns.entries()) {
      for (const second of turns.slice(index + 1)) {
        if (!this.shouldSwap(first, second)) continue;
        const { familyId } = first;
        this.setFamily(first, second.familyId);
        this.setFamily(second, familyId);
        hasSwapped = true;
      }
    }
    return hasSwapped;
  }

  private listTurns(familyId: string | undefined): Turn[] {
    return this.turnsByFamilyId.get(familyId) ?? [];
  }

  private listOtherTurns(turn: Turn): Turn[] {
    return this.listTurns(turn.familyId).filter(other => other !== turn);
  }

  private setFamily(turn: Turn, familyId: string | undefined): void {
    this.turnsByFamilyId.set(turn.familyId, this.listOtherTurns(turn));
    turn.familyId = familyId;
    this.turnsByFamilyId.set(familyId, [...this.listTurns(familyId), turn]);
  }

  private canMove({ familyId }: Turn, match: RotaMatch): boolean {
    return (
      familyId !== undefined &&
      match.availableFamilyIds.includes(familyId) &&
      this.listTurns(familyId).every(turn => turn.match !== match)
    );
  }

  private getMoveCost(turn: Turn, match: RotaMatch): number {
    const otherTurns = this.listOtherTurns(turn);
    return getProximityCost(otherTurns, match) - getProximityCost(otherTurns, turn.match);
  }

  private shouldSwap(first: Turn, second: Turn): boolean {
    return (
      first.titleKey === second.titleKey &&
      this.canMove(first, second.match) &&
      this.canMove(second, first.match) &&
      this.getMoveCost(first, second.match) + this.getMoveCost(second, first.match) <
        -minCostReduction
    );
  }
}

/** Sets `familyId` on each of `missingTurns` that a family can take. Equal input gives an equal result. */
export function assignFamilies(missingTurns: Turn[], existingTurns: Turn[]): void {
  const planner = new RotaPlanner(existingTurns);
  // The matches with the fewest available families go first, so that the others even out the totals.
  const orderedTurns = missingTurns.toSorted(
    (first, second) =>
      first.match.availableFamilyIds.length - second.match.availableFamilyIds.length,
  );
  for (const turn of orderedTurns) planner.assignTurn(turn);
  for (let passIndex = 0; passIndex < maxSpreadPassCount; passIndex++) {
    if (!planner.spreadTurns(missingTurns)) return;
  }
}
