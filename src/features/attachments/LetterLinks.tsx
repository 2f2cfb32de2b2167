export function LetterLinks(_props: { requestId: string }) {
  return null;
}
