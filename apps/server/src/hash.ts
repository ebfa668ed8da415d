import { hash } from 'node:crypto';

export function calculateSha256(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}
