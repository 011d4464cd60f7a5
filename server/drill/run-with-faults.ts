const CONCURRENCY = 32;

export type Fault = () => Promise<unknown>;

/** Runs `step` for every item, and starts `faults` at even intervals of that progress. */
export async function runWithFaults<Item>(
  items: Item[],
  step: (item: Item, index: number) => Promise<unknown>,
  faults: Fault[],
): Promise<void> {
  const faultInterval = Math.floor(items.length / (faults.length + 1));
  const faultResults: Promise<PromiseSettledResult<unknown>[]>[] = [];
  const remainingEntries = items.entries();
  let finishedCount = 0;

  async function runSteps() {
    for (const [index, item] of remainingEntries) {
      await step(item, index);
      finishedCount++;
      const fault = finishedCount % faultInterval === 0 ? faults[faultResults.length] : undefined;
      if (fault) faultResults.push(Promise.allSettled([fault()]));
    }
  }

  // Everything settles before a failure is thrown, so that no process starts after the cleanup.
  const stepResults = await Promise.allSettled(Array.from({ length: CONCURRENCY }, runSteps));
  for (const result of [...(await Promise.all(faultResults)).flat(), ...stepResults]) {
    if (result.status === 'rejected') throw result.reason;
  }
}
