// The MicrophoneSection.
export function MicrophoneSection() {
  return null;
}
