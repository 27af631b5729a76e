// The ContinueQuranCard.
export function ContinueQuranCard() {
  return null;
}
