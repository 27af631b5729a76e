// The RemoteBadge.
export function RemoteBadge() {
  return null;
}
