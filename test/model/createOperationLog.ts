import { isTodo } from '../../src/domain/todo';
import type { FakePhone } from '../fakes/createFakePhone';
import type { Operation } from './listPossibleStates';
import { readStoredRecords } from './readStoredRecords';
import { toModelTodo, type ModelTodo, type Transition } from './transitions';

export interface OperationRequest extends Pick<Operation, 'commandId'> {
  /** The transition of each to-do whose id is known beforehand. */
  transitions?: Map<string, Transition>;
  /** The transition of every to-do. */
  bulkTransition?: Transition;
  /** The transition of the to-do for which the runtime picks an id. */
  getNewTodoTransition?(storedTodo: ModelTodo): Transition;
  /** It takes several writes, so a rejection does not mean that nothing changed. */
  hasSeveralWrites?: boolean;
  /** It awaits something before it writes, so later requests can overtake it. */
  canBeOvertaken?: boolean;
  clockTimesMs?: number[];
}

export type OperationLog = ReturnType<typeof createOperationLog>;

/** Records what was asked of the runtime, and what the runtime confirmed. */
export function createOperationLog(phone: FakePhone) {
  const operations: Operation[] = [];
  const todoIds = new Set<string>();
  const runningRequests = new Map<Operation, OperationRequest>();

  // Writes run in request order, so a new id belongs to the oldest running
  // request that can create one.
  function registerNewIds(entries: Record<string, string>): void {
    for (const record of readStoredRecords(entries)) {
      if (isTodo(record) && !todoIds.has(record.id)) {
        todoIds.add(record.id);
        const request = [...runningRequests.values()].find(
          candidate => candidate.getNewTodoTransition,
        );
        const transition = request?.getNewTodoTransition?.(toModelTodo(record));
        if (transition) {
          request?.transitions?.set(record.id, transition);
        }
      }
    }
  }

  phone.calls.intercept(
    'storage.setMany',
    ({ args }) => registerNewIds(args[0] as Record<string, string>),
    { timing: 'afterEffect' },
  );
  phone.subscribe('stateChanged', () => {
    for (const { clockTimesMs } of runningRequests.keys()) {
      if (!clockTimesMs.includes(phone.state.nowMs)) {
        clockTimesMs.push(phone.state.nowMs);
      }
    }
  });

  function appendOperation(operation: Operation): void {
    for (const [running, { canBeOvertaken }] of runningRequests) {
      if (canBeOvertaken) {
        operations.push({ ...running, outcome: 'unknown' });
      }
    }
    operations.push(operation);
  }

  /** Call it in the same tick as the request that `result` belongs to. */
  function trackOperation(request: OperationRequest, result: Promise<unknown>) {
    const { transitions = new Map<string, Transition>() } = request;
    const operation: Operation = {
      outcome: 'unknown',
      commandId: request.commandId,
      clockTimesMs: request.clockTimesMs ?? [phone.state.nowMs],
      getTransition: id => transitions.get(id) ?? request.bulkTransition,
    };
    transitions.forEach((_transition, id) => todoIds.add(id));
    appendOperation(operation);
    runningRequests.set(operation, { ...request, transitions });

    function settleOperation(outcome: Operation['outcome']): void {
      if (!runningRequests.has(operation)) {
        return;
      }
      if (request.canBeOvertaken) {
        appendOperation({ ...operation, outcome });
      } else {
        operation.outcome = outcome;
      }
      runningRequests.delete(operation);
    }
    result.then(
      () => settleOperation('confirmed'),
      () => settleOperation(request.hasSeveralWrites ? 'unknown' : 'rejected'),
    );
  }

  return {
    operations,
    todoIds,
    trackOperation,
    countRunningOperations: () => runningRequests.size,
    /** The process stopped, so the outcome of each running operation stays unknown. */
    abandonRunningOperations() {
      for (const [operation, { canBeOvertaken }] of runningRequests) {
        if (canBeOvertaken) {
          operations.push(operation);
        }
      }
      runningRequests.clear();
    },
  };
}
