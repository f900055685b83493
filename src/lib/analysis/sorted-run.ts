/** One velocity, with its links to the neighbouring velocities of a `SortedRun`. */
export class VelocityNode {
  lower: VelocityNode = this;
  higher: VelocityNode = this;

  constructor(
    readonly velocityMps: number,
    /** Orders the nodes by velocity, and is distinct where velocities are equal. */
    public rank: number,
  ) {}
}

/** Returns one unlinked node for each velocity, in the same order. */
export function createVelocityNodes(velocitiesMps: readonly number[]): VelocityNode[] {
  const nodes = velocitiesMps.map((velocityMps) => new VelocityNode(velocityMps, 0));
  const sortedNodes = [...nodes].sort((a, b) => a.velocityMps - b.velocityMps);
  sortedNodes.forEach((node, rank) => (node.rank = rank));
  return nodes;
}

/**
 * A run of shots as a doubly linked list in velocity order. Its extremes, its median, a removal
 * and the undoing of a removal all take constant time.
 */
export class SortedRun {
  private readonly head = new VelocityNode(-Infinity, -Infinity);
  private readonly tail = new VelocityNode(Infinity, Infinity);
  /** The middle node, or the lower of the two middle nodes. */
  private middle = this.head;
  private isOddLength = false;

  constructor() {
    this.head.higher = this.tail;
    this.tail.lower = this.head;
  }

  /** The ratio of the maximum to the minimum that the run would have with `velocityMps` in it. */
  calculateSpreadRatio(velocityMps: number): number {
    const maxMps = Math.max(this.tail.lower.velocityMps, velocityMps);
    const minMps = Math.min(this.head.higher.velocityMps, velocityMps);
    return maxMps / minMps;
  }

  /** Whether every velocity differs from the median by at most `tolerance` × the median. */
  isWithinTolerance(tolerance: number): boolean {
    const { velocityMps, higher } = this.middle;
    const medianMps = this.isOddLength ? velocityMps : (velocityMps + higher.velocityMps) / 2;
    const limitMps = medianMps * tolerance;
    return (
      this.tail.lower.velocityMps - medianMps <= limitMps &&
      medianMps - this.head.higher.velocityMps <= limitMps
    );
  }

  insert(node: VelocityNode): void {
    let lower = this.middle;
    while (lower.rank > node.rank) lower = lower.lower;
    while (lower.higher.rank < node.rank) lower = lower.higher;
    node.lower = lower;
    node.higher = lower.higher;
    this.restore(node);
  }

  /** Leaves the node's own links intact for `restore`. */
  remove(node: VelocityNode): void {
    const { middle, isOddLength } = this;
    node.lower.higher = node.higher;
    node.higher.lower = node.lower;
    if (isOddLength && node.rank >= middle.rank) this.middle = middle.lower;
    if (!isOddLength && node.rank <= middle.rank) this.middle = middle.higher;
    this.isOddLength = !isOddLength;
  }

  /** Undoes `remove`. Several removals must be undone in reverse order. */
  restore(node: VelocityNode): void {
    const { middle, isOddLength } = this;
    node.lower.higher = node;
    node.higher.lower = node;
    if (isOddLength && node.rank < middle.rank) this.middle = middle.lower;
    if (!isOddLength && node.rank > middle.rank) this.middle = middle.higher;
    this.isOddLength = !isOddLength;
  }
}
