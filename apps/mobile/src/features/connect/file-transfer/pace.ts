import { formatBytes, formatSpan } from '@/core/numbers/format';

interface Progress {
  bytes: number;
  sent: number;
  bytesPerSecond: number;
}

/** Speed and time left, or nothing until there is a speed to go by. */
export function paceOf({ bytes, sent, bytesPerSecond }: Progress): string[] {
  if (bytesPerSecond < 1) return [];
  return [
    `${formatBytes(bytesPerSecond)}/s`,
    `${formatSpan(Math.ceil((bytes - sent) / bytesPerSecond))} left`,
  ];
}
