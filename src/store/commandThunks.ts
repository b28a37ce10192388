/** The handlers for notification actions, voice and shortcuts. They need no mounted screen. */
import { v4 as createUuid } from 'uuid';
import type { VoiceRequest } from '../domain/command';
import { getDefaultDueAtMs } from '../domain/dueTimes';
import {
  parseLaunchRequest,
  type LaunchRequest,
  type LaunchTarget,
} from '../domain/launch';
import { TEST_REMINDER_ID } from '../domain/reminder';
import { applyReminderAction } from '../domain/reminderActions';
import { loadTimePhraseParser } from '../domain/loadTimePhraseParser';
import { isTodo } from '../domain/todo';
import { createTodo } from '../domain/todoChanges';
import { isValidText } from '../domain/todoText';
import {
  BLANK_TEXT_REPLY,
  formatVoiceReply,
  LONG_TEXT_REPLY,
} from '../domain/voiceReply';
import type { ReminderActionCommand } from '../services/ReminderScheduler';
import { readTime, refreshClock } from './clockThunks';
import type { AppThunk } from './createStore';
import { refreshPermissions } from './permissionThunks';
import { selectPermissions, selectSettings } from './selectors';
import { launchTargetChanged } from './systemSlice';
import { applyDefaults, type NewTodoFields } from './todoThunks';

function requestScreen(target: LaunchTarget): AppThunk<void> {
  return dispatch => {
    dispatch(refreshClock());
    dispatch(launchTargetChanged(target));
  };
}

export function handleLaunchRequest(request: LaunchRequest): AppThunk<void> {
  return requestScreen(parseLaunchRequest(request));
}

export function handleReminderAction(event: ReminderActionCommand): AppThunk {
  return async (dispatch, _getState, { services, repository }) => {
    const { todoId } = event;
    if (event.action === 'open') {
      if (todoId !== TEST_REMINDER_ID) {
        dispatch(requestScreen({ screen: 'edit', todoId }));
      }
      return;
    }
    await repository.applyCommand(event.commandId, () =>
      applyReminderAction(
        repository.getRecord(todoId),
        event,
        createUuid(),
        readTime(services.clock),
      ),
    );
    dispatch(refreshClock());
  };
}

function getSpokenFields({
  text,
  tappedAt,
}: VoiceRequest): AppThunk<Promise<NewTodoFields>> {
  return async (_dispatch, getState, { services: { clock } }) => {
    const parseTimePhrase = selectSettings(getState()).isTimePhraseEnabled
      ? await loadTimePhraseParser()
      : null;
    const phrase = parseTimePhrase?.(text, tappedAt, clock);
    if (!phrase) {
      return { text, dueAtMs: getDefaultDueAtMs(clock.getCurrentEpochMs()) };
    }
    const { remainingText, dueAtMs, repeatRule } = phrase;
    return { text: remainingText, dueAtMs, repeatRule };
  };
}

/** Resolves to the spoken reply. The command's id becomes the to-do's. */
export function handleVoiceRequest(
  request: VoiceRequest,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services, repository }) => {
    const { commandId, text } = request;
    if (!isValidText(text)) {
      // Text that is too long waits in Quick Add, where it can be shortened.
      const prefillText = text.trim() || null;
      dispatch(
        launchTargetChanged({
          screen: 'quickAdd',
          source: 'voice',
          prefillText,
        }),
      );
      return prefillText ? LONG_TEXT_REPLY : BLANK_TEXT_REPLY;
    }
    await repository.load();
    const fields = applyDefaults(
      await dispatch(getSpokenFields(request)),
      selectSettings(getState()),
    );
    await repository.applyCommand(commandId, () =>
      repository.getRecord(commandId)
        ? []
        : [createTodo(commandId, fields, readTime(services.clock))],
    );
    dispatch(refreshClock());
    await dispatch(refreshPermissions());
    const record = repository.getRecord(commandId);
    return formatVoiceReply(
      isTodo(record) ? Date.parse(record.dueAt) : fields.dueAtMs,
      selectPermissions(getState()).notifications === 'granted',
      readTime(services.clock),
    );
  };
}

/** Loads if necessary, applies the queued commands, and syncs. Never rejects. */
export function processCommands(): AppThunk {
  return async (_dispatch, _getState, { services, repository, runSync }) => {
    // After a failed load the commands still get their replies, and stay queued.
    await repository
      .load()
      .catch(error => console.warn('Loading failed', error));
    try {
      await services.commandDispatcher.dispatchCommands(runSync);
    } catch (error) {
      console.warn('The command queue failed', error);
      await runSync();
    }
  };
}

/** Re-reads the clock, permissions and command queue at launch, on foreground and in the background. Never rejects. */
export function refreshApp(): AppThunk {
  return async dispatch => {
    dispatch(refreshClock());
    await Promise.all([
      dispatch(processCommands()),
      dispatch(refreshPermissions()),
    ]);
  };
}
