import type { TodoState, Transition } from './transitions';

/** One request to change to-dos. The runtime must apply them in request order. */
export interface Operation {
  /** "unknown": the process stopped first, so it may or may not be stored. */
  outcome: 'confirmed' | 'rejected' | 'unknown';
  /** Returns undefined for a to-do that the operation must leave alone. */
  getTransition(todoId: string): Transition | undefined;
  /** Every value that the phone's clock had while the operation ran. */
  clockTimesMs: number[];
  /** Operations with the same `commandId` must take effect once in total. */
  commandId?: string;
}

interface Candidate {
  state: TodoState;
  appliedCommandIds: string[];
}

function applyOperation(
  candidate: Candidate,
  { outcome, clockTimesMs, commandId }: Operation,
  transition: Transition,
): Candidate[] {
  const { state, appliedCommandIds } = candidate;
  if (commandId && appliedCommandIds.includes(commandId)) {
    return [candidate];
  }
  const results = clockTimesMs
    .flatMap(nowMs => transition(state, nowMs))
    .map(result => ({
      state: result,
      appliedCommandIds: appliedCommandIds.concat(commandId ?? []),
    }));
  return outcome === 'confirmed' ? results : [candidate, ...results];
}

/** Lists every state in which `operations` can have left one to-do. */
export function listPossibleStates(
  operations: readonly Operation[],
  todoId: string,
): TodoState[] {
  let candidates: Candidate[] = [{ state: null, appliedCommandIds: [] }];
  for (const operation of operations) {
    const transition = operation.getTransition(todoId);
    if (transition && operation.outcome !== 'rejected') {
      const results = candidates.flatMap(candidate =>
        applyOperation(candidate, operation, transition),
      );
      const resultsByJson = new Map(
        results.map(result => [JSON.stringify(result), result]),
      );
      candidates = [...resultsByJson.values()];
    }
  }
  return candidates.map(({ state }) => state);
}
