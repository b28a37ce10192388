import {
  createTimeContext,
  parseLocalTime,
} from '../../test/support/newYorkTime';
import { formatVoiceReply } from './voiceReply';

test.each(['13:00', '14:00'])(
  'at 14:00, a due time of %s promises no reminder',
  dueTime => {
    const reply = formatVoiceReply(
      parseLocalTime(dueTime),
      true,
      createTimeContext('14:00'),
    );

    expect(reply).toMatch(/^Added for .*, which has already passed/);
  },
);
