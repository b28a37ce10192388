import { BLEED } from './parts/PhoneFrame.styles';
import { createSystemStylesHook, ROW } from './systemLook';

export const TILE_RADIUS = 15;

const TILE_SHAPE = { width: 100, height: 40, borderRadius: TILE_RADIUS };

export const useStyles = createSystemStylesHook(look => ({
  brightness: { borderRadius: 12, backgroundColor: look.fill },
  brightnessLevel: {
    ...ROW,
    justifyContent: 'flex-end',
    width: '68%',
    height: 24,
    paddingRight: 8,
    borderRadius: 12,
    backgroundColor: look.tint,
  },
  grid: { ...ROW, flexWrap: 'wrap', gap: 7 },
  tile: {
    ...TILE_SHAPE,
    ...ROW,
    gap: 7,
    paddingLeft: 11,
    backgroundColor: look.card,
  },
  tileOn: { backgroundColor: look.tint },
  emptySlot: {
    ...TILE_SHAPE,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: look.muted,
  },
  unusedTiles: { ...BLEED, ...ROW, paddingTop: 12, backgroundColor: look.fill },
  draggedTile: { transform: [{ translateY: -28 }, { rotate: '-5deg' }] },
  footer: { ...ROW, justifyContent: 'flex-end', gap: 12 },
}));
