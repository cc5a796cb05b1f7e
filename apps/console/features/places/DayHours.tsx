import type { TimeRange } from '@salpim/domain/facility';
import { Plus, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/Field';
import { IconButton } from '../../components/ui/Button';
import { Input } from '../../components/ui/Input';
import { Select } from '../../components/ui/Select';
import { createOptions } from '../../lib/options';

const DAY_STATUSES = ['open', 'closed', 'unlisted'] as const;
const INITIAL_RANGES = { open: [{ open: '09:00', close: '18:00' }], closed: [], unlisted: null };

// A time input cannot hold 24:00, so a closing time shows it as 00:00.
const END_OF_DAY = '24:00';
const MIDNIGHT = '00:00';

function getDayStatus(ranges: TimeRange[] | null) {
  if (ranges === null) return 'unlisted';
  return ranges.length > 0 ? 'open' : 'closed';
}

interface DayHoursProps {
  day: string;
  ranges: TimeRange[] | null;
  getError: (rangeIndex: number) => string | undefined;
  onChange: (ranges: TimeRange[] | null) => void;
}

export function DayHours({ day, ranges, getError, onChange }: DayHoursProps) {
  const { t } = useTranslation('places');
  return (
    <div className="flex flex-wrap items-start gap-2 py-2">
      <span className="w-28 py-3 font-medium max-md:grow">{day}</span>
      <Select
        aria-label={day}
        className="w-36"
        options={createOptions(DAY_STATUSES, (status) => t(`dayStatuses.${status}`))}
        value={getDayStatus(ranges)}
        onChange={(status = 'unlisted') => onChange(INITIAL_RANGES[status])}
      />
      <div className="min-w-0 grow basis-72 space-y-2 empty:hidden">
        {ranges?.map(({ open, close }, index) => (
          <div key={index} className="space-y-1">
            <div className="flex items-center gap-1.5">
              <Input
                type="time"
                aria-label={t('opens', { day })}
                value={open}
                onChange={({ target }) =>
                  onChange(ranges.with(index, { open: target.value, close }))
                }
              />
              <Input
                type="time"
                aria-label={t('closes', { day })}
                value={close === END_OF_DAY ? MIDNIGHT : close}
                onChange={({ target: { value } }) =>
                  onChange(
                    ranges.with(index, { open, close: value === MIDNIGHT ? END_OF_DAY : value }),
                  )
                }
              />
              {index === 0 ? (
                <IconButton
                  icon={Plus}
                  label={t('addRange', { day })}
                  onClick={() => onChange([...ranges, { open: '', close: '' }])}
                />
              ) : (
                <IconButton
                  icon={X}
                  label={t('removeRange', { day })}
                  onClick={() => onChange(ranges.toSpliced(index, 1))}
                />
              )}
            </div>
            <FieldError message={getError(index)} />
          </div>
        ))}
      </div>
    </div>
  );
}
