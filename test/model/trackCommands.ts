import type { Preferences } from '../../src/domain/settings';
import type { Services } from '../../src/services/Services';
import type { OperationLog } from './createOperationLog';
import { addSpokenTodo, applyReminderAction } from './transitions';

/** Returns `services` with each delivery of a command recorded in `log`. */
export function trackCommands(
  services: Services,
  log: OperationLog,
  preferences: Preferences,
): Services {
  const { reminderScheduler, shortcuts, clock } = services;

  const onAction: typeof reminderScheduler.onAction = handler =>
    reminderScheduler.onAction(event => {
      const result = handler(event);
      if (event.action === 'open') {
        return result;
      }
      log.trackOperation(
        {
          commandId: event.commandId,
          transitions: new Map([[event.todoId, applyReminderAction(event)]]),
          getNewTodoTransition: todo => () => [{ ...todo, status: 'done' }],
        },
        result,
      );
      return result;
    });

  const onVoiceRequest: typeof shortcuts.onVoiceRequest = handler =>
    shortcuts.onVoiceRequest(request => {
      const { commandId, text } = request;
      const clockTimesMs = [clock.getCurrentEpochMs()];
      const fields = {
        text,
        repeatRule: null,
        realertIntervalMinutes: preferences.defaultRealertIntervalMinutes,
        writeToCalendar: preferences.defaultWriteToCalendar,
      };
      const transition = addSpokenTodo(fields, clockTimesMs);
      const result = handler(request);
      log.trackOperation(
        {
          commandId,
          clockTimesMs,
          transitions: new Map([[commandId, transition]]),
          canBeOvertaken: true,
        },
        result,
      );
      return result;
    });

  return {
    ...services,
    reminderScheduler: { ...reminderScheduler, onAction },
    shortcuts: { ...shortcuts, onVoiceRequest },
  };
}
