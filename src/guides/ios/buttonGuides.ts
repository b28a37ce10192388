import {
  IOS_SETTINGS_DETAIL,
  OPEN_IOS_SETTINGS,
  OPEN_SHORTCUTS,
} from '../actions';
import { createListPicture } from '../createListPicture';
import type { Guide } from '../Guide';

const INTENT_CHOICE_DETAIL =
  "Add to-do asks for the text without leaving the app you're in. For the full form, choose Open Quick Add.";

export const actionButton: Guide = {
  title: 'Action button',
  summary: 'One press adds a to-do',
  minVersion: { value: 17, name: 'iOS 17' },
  note: {
    title: 'For iPhone 15 Pro and later',
    message: 'No button above the volume keys? Use Back Tap instead.',
  },
  action: OPEN_IOS_SETTINGS,
  steps: [
    {
      instruction: 'In Settings, tap *Action Button*',
      detail: IOS_SETTINGS_DETAIL,
      picture: createListPicture(
        'Settings',
        { label: 'Accessibility', icon: 'accessibility' },
        { label: 'Action Button', icon: 'actionButton', isTarget: true },
        { label: 'Camera', icon: 'camera' },
      ),
    },
    {
      instruction: 'Swipe to *Shortcut*, then tap *Choose a Shortcut*',
      picture: { kind: 'actionButtonChooser' },
    },
    {
      instruction: 'Tap *Jotbell*, then *Add to-do*',
      detail: INTENT_CHOICE_DETAIL,
      picture: createListPicture(
        'Jotbell',
        {
          label: 'Add to-do',
          icon: 'quickAdd',
          control: 'choice',
          isTarget: true,
        },
        { label: 'Open Quick Add', icon: 'jotbell', control: 'choice' },
      ),
    },
    {
      instruction: 'Press and hold the button to try it',
      picture: { kind: 'hardware', scene: 'actionButton' },
    },
  ],
};

export const backTap: Guide = {
  title: 'Back Tap',
  summary: 'Two taps on the back',
  action: OPEN_SHORTCUTS,
  steps: [
    {
      instruction:
        'In Shortcuts, tap *+*, search for Jotbell and tap *Add to-do*',
      detail: INTENT_CHOICE_DETAIL,
      picture: { kind: 'shortcutEditor', scene: 'search' },
    },
    {
      instruction: 'Leave the text empty and tap *Done*',
      detail: "If there's no Done button, go back. The shortcut is saved.",
      picture: { kind: 'shortcutEditor', scene: 'done' },
    },
    {
      instruction: 'In Settings, tap *Accessibility*, *Touch*, then *Back Tap*',
      detail: IOS_SETTINGS_DETAIL,
      action: OPEN_IOS_SETTINGS,
      picture: createListPicture(
        'Touch',
        { label: 'Shake to Undo', control: 'switch' },
        'Call Audio Routing',
        { label: 'Back Tap', isTarget: true },
      ),
    },
    {
      instruction: 'Under *Double Tap*, choose your new shortcut',
      detail: "It's at the end of the list, under Shortcuts.",
      picture: createListPicture(
        'Double Tap',
        { label: 'Scroll Down', control: 'choice' },
        { label: 'Scroll Up', control: 'choice' },
        { label: 'Add to-do', control: 'choice', isTarget: true },
      ),
    },
    {
      instruction: 'Tap the back twice to try it',
      picture: { kind: 'hardware', scene: 'back' },
    },
  ],
};

export const voice: Guide = {
  title: 'Voice phrase',
  summary: '“Add a to-do in Jotbell”',
  action: OPEN_IOS_SETTINGS,
  steps: [
    {
      instruction: 'In Settings, check that *Siri* is on',
      detail: `It may be called Apple Intelligence & Siri. ${IOS_SETTINGS_DETAIL}`,
      picture: createListPicture(
        'Settings',
        { label: 'Display & Brightness', icon: 'display' },
        { label: 'Siri', icon: 'siri', isTarget: true },
        { label: 'Battery', icon: 'battery' },
      ),
    },
    {
      instruction: 'Say *“Siri, add a to-do in Jotbell”*',
      detail:
        "If Siri doesn't know the phrase, turn on Siri on Jotbell's page in the Shortcuts app.",
      picture: { kind: 'voice', speech: 'Add a to-do in Jotbell' },
    },
    {
      instruction: 'When Siri asks, say what to do and when',
      detail:
        'Siri tells you when the reminder will ring. Jotbell stays closed.',
      picture: {
        kind: 'voice',
        speech: 'Buy milk at 6',
        reply: 'Added, reminding at 6:00',
      },
    },
  ],
};
