export function smsUrl(number: string, text: string): string {
  return `sms:${number}?body=${encodeURIComponent(text)}`;
}
