export function toSafeFileName(text: string): string {
  return text.replace(/[^\w-]+/g, '-');
}
