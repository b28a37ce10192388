import { useState } from 'react';
import { QUICK_ADD_URL } from '../../test/fakes/controls/createLaunchControls';
import type { SimulatorProps } from '../simulator/createSimulator';
import { Section } from './controls';

const SHORTCUTS = [
  { source: 'actionButton', label: 'Run shortcut' },
  { source: 'backTap', label: 'Run back tap' },
] as const;

interface TextFormProps {
  label: string;
  buttonLabel: string;
  initialText?: string;
  onSubmit: (text: string) => void;
}

function TextForm(props: TextFormProps) {
  const { label, buttonLabel, initialText = '', onSubmit } = props;
  const [text, setText] = useState(initialText);
  return (
    <form
      className="panel-form"
      onSubmit={event => {
        event.preventDefault();
        onSubmit(text);
      }}
    >
      <input
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      <button>{buttonLabel}</button>
    </form>
  );
}

export function ShortcutSection({ simulator: { phone } }: SimulatorProps) {
  const [voiceReply, setVoiceReply] = useState('');
  return (
    <Section title="Shortcuts and voice">
      <div className="panel-buttons">
        {SHORTCUTS.map(({ source, label }) => (
          <button
            key={source}
            onClick={() => phone.openLink(QUICK_ADD_URL, source)}
          >
            {label}
          </button>
        ))}
      </div>
      <TextForm
        label="Link"
        buttonLabel="Open link"
        initialText="app://add?text=Water the plants"
        onSubmit={phone.openLink}
      />
      {phone.state.platform === 'android' && (
        <TextForm
          label="Shared text"
          buttonLabel="Share"
          onSubmit={phone.shareText}
        />
      )}
      <TextForm
        label="Spoken words"
        buttonLabel="Speak"
        onSubmit={text =>
          void phone.speakVoiceRequest(text).then(setVoiceReply)
        }
      />
      {voiceReply !== '' && (
        <output data-testid="voice-reply">{voiceReply}</output>
      )}
    </Section>
  );
}
