export const TILE_GAP = 8;

/** The least room for "reconnecting" across, and for an avatar over a name. */
const MIN_WIDTH = 84;
const MIN_AVATAR = 36;
const MAX_AVATAR = 148;
const NAME_HEIGHT = 20;
const MARGINS = 12;

export interface TileLayout {
  width: number;
  height: number;
  avatar: number;
}

/** The equal tiles that make each rider largest in `area`. They overflow it only when no grid can hold them. */
export function layOutTiles(count: number, area: { width: number; height: number }, textScale: number): TileLayout {
  const share = (length: number, parts: number) => Math.floor((length - TILE_GAP * (parts - 1)) / parts);
  const textHeight = NAME_HEIGHT * textScale + MARGINS;
  const fitting = Math.floor((area.width + TILE_GAP) / (MIN_WIDTH * textScale + TILE_GAP));

  const grids = Array.from({ length: Math.max(1, Math.min(count, fitting)) }, (_, index) => {
    const width = share(area.width, index + 1);
    const height = share(area.height, Math.ceil(count / (index + 1)));
    return { width, height, room: Math.min(width - MARGINS, height - textHeight) };
  });
  const { width, height, room } = grids.reduce((best, grid) => (grid.room > best.room ? grid : best));

  // The rest of the room is for the speaking ring.
  const avatar = Math.round(Math.min(MAX_AVATAR, Math.max(MIN_AVATAR * textScale, room * 0.63)));
  return { width, height: Math.max(height, avatar + textHeight), avatar };
}
