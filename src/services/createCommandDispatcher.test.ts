import { createCommandDispatcher } from './createCommandDispatcher';

const createVoiceCommand = commandId =>
  JSON.stringify({ type: 'voice', commandId, text: 'Buy milk', tappedAt: 0 });

function createDispatcher(commandTexts) {
  const queue = {
    readCommands: async () => commandTexts,
    removeCommand: jest.fn(async () => {}),
    sendReply: jest.fn(),
  };
  const handleVoiceRequest = jest.fn(async () => 'Added');
  const dispatcher = createCommandDispatcher(queue);
  dispatcher.onAction(async () => {});
  dispatcher.onVoiceRequest(handleVoiceRequest);
  return { dispatcher, queue, handleVoiceRequest };
}

afterEach(() => jest.restoreAllMocks());

test('every command is applied, then one sync runs, then each is acknowledged', async () => {
  const { dispatcher, queue, handleVoiceRequest } = createDispatcher(
    ['a', 'b'].map(createVoiceCommand),
  );
  const steps = [];
  handleVoiceRequest.mockImplementation(async ({ commandId }) =>
    steps.push(`apply ${commandId}`),
  );
  queue.removeCommand.mockImplementation(async commandId =>
    steps.push(`remove ${commandId}`),
  );

  await dispatcher.dispatchCommands(async () => steps.push('sync'));

  expect(steps).toEqual(['apply a', 'apply b', 'sync', 'remove a', 'remove b']);
});

test.each(['{"type":"voi', '{"type":"unknown","commandId":"x","tappedAt":0}'])(
  'the unreadable command %s does not block a later one',
  async text => {
    const { dispatcher, queue } = createDispatcher([
      text,
      createVoiceCommand('a'),
    ]);

    await dispatcher.dispatchCommands(async () => {});

    expect(queue.sendReply).toHaveBeenCalledWith('a', 'Added');
  },
);

test('a command that fails stays queued with the later ones, and all get a reply', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { dispatcher, queue, handleVoiceRequest } = createDispatcher(
    ['a', 'b', 'c'].map(createVoiceCommand),
  );
  handleVoiceRequest
    .mockResolvedValueOnce('Added')
    .mockRejectedValueOnce(new Error('Write failed'));

  await dispatcher.dispatchCommands(async () => {});

  expect(queue.removeCommand.mock.calls).toEqual([['a']]);
  expect(queue.sendReply).toHaveBeenCalledTimes(3);
});
