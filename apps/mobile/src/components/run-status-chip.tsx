import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import type { RunSummary } from '../database/stored-run';
import { usePalette } from '../theme/use-palette';
import { Chip } from './chip';

type RunStatusFields = Pick<RunSummary, 'status' | 'mode'>;

const STATUS_APPEARANCES = {
  practice: { label: 'Practice', icon: Repeat, colorName: 'mutedText' },
  local: { label: 'Not sent', icon: CloudOff, colorName: 'mutedText' },
  pending: { label: 'Pending', icon: Clock, colorName: 'warning' },
  verified: { label: 'Verified', icon: BadgeCheck, colorName: 'success' },
  rejected: { label: 'Rejected', icon: CircleAlert, colorName: 'danger' },
} as const;

/** A practice run is never submitted, so its mode replaces its status. */
function getStatusKey(run: RunStatusFields): keyof typeof STATUS_APPEARANCES {
  return run.mode === 'practice' ? 'practice' : run.status;
}

export function getRunStatusLabel(run: RunStatusFields): string {
  return STATUS_APPEARANCES[getStatusKey(run)].label;
}

export function RunStatusChip({ run }: { run: RunStatusFields }): ReactElement {
  const palette = usePalette();
  const { label, icon, colorName } = STATUS_APPEARANCES[getStatusKey(run)];
  return <Chip label={label} icon={icon} hue={palette[colorName]} />;
}
