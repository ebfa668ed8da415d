import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { Chip } from '../../components/chip';
import { usePalette } from '../../theme/use-palette';
import { VERDICT_LABELS, type Verdict } from './verdict';

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactElement {
  const { success } = usePalette();
  const label = VERDICT_LABELS[verdict];
  return verdict === 'win' ? <Chip label={label} icon={Crown} hue={success} /> : <Chip label={label} />;
}
