// The MiniPlayer.
export function MiniPlayer() {
  return null;
}
