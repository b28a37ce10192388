import type { Guide } from '../Guide';

export const controlCenter: Guide = {
  title: 'Quick Settings tile',
  summary: 'One swipe away in every app',
  action: { kind: 'addTile', label: 'Add tile' },
  steps: [
    {
      instruction: 'Swipe down twice from the top and tap the pencil',
      detail: 'Some phones show Edit or + instead.',
      picture: { kind: 'quickSettings', scene: 'edit' },
    },
    {
      instruction: 'Drag *Add to-do* up to your tiles',
      detail: 'Put it near the top to reach it with one swipe.',
      picture: { kind: 'quickSettings', scene: 'drag' },
    },
    {
      instruction: 'Tap the tile to open Quick Add',
      picture: { kind: 'quickSettings', scene: 'tile' },
    },
  ],
};

export const voice: Guide = {
  title: 'Voice shortcut',
  summary: "Say it, and it's saved",
  minVersion: { value: 25, name: 'Android 7.1' },
  steps: [
    {
      instruction: 'Touch and hold the *Jotbell* icon',
      picture: {
        kind: 'homeMenu',
        anchor: 'app',
        rows: [
          { label: 'Add to-do', icon: 'quickAdd' },
          { label: 'Speak a to-do', icon: 'speak', isTarget: true },
        ],
      },
    },
    {
      instruction: 'Drag *Speak a to-do* out of the menu to your home screen',
      picture: { kind: 'homeScreen', scene: 'speak' },
    },
    {
      instruction: 'Tap it, then say what to do and when',
      detail: 'On a phone without speech recognition, Quick Add opens instead.',
      picture: { kind: 'voice', speech: 'Buy milk at 6' },
    },
    {
      instruction: 'Hear when the reminder will ring',
      picture: { kind: 'voice', reply: 'Added, reminding at 6:00' },
    },
  ],
};
