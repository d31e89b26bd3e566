import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { i18n } from '../locales/i18n';

/** "Today", "Yesterday", "4 Mar" or "4 Mar 2024". */
export function formatDay(date: Date): string {
  if (isToday(date)) {
    return i18n.t('common.today');
  }
  if (isYesterday(date)) {
    return i18n.t('common.yesterday');
  }
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}
