import { toast } from 'burnt';
import type { Toast } from '../services/services';

/** Applies to iOS. Android shows its standard short toast. */
const TOAST_DURATION_SECONDS = 2;

export function createToast(): Toast {
  return {
    // The default preset draws a tick on iOS, which would be wrong beside "Too soon".
    show: (title) => void toast({ title, preset: 'none', duration: TOAST_DURATION_SECONDS }),
  };
}
