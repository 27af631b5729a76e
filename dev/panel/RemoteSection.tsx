// The RemoteSection.
export function RemoteSection() {
  return null;
}
