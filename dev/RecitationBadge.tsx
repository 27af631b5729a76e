// The RecitationBadge.
export function RecitationBadge() {
  return null;
}
