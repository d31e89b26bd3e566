import type { Recording } from '../../services/recorder';
import { formatDay } from '../../utils/formatDay';
import { formatTimeOfDay } from '../tools/formatTimeOfDay';

export function formatRecordingName({ createdAt }: Recording): string {
  const date = new Date(createdAt);
  return `${formatDay(date)}, ${formatTimeOfDay(date)}`;
}
