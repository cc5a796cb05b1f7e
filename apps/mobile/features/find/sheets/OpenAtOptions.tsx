import { getKoreaDate, HOUR_MS } from '@salpim/domain/korea-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { Column, Divider } from '../../../components/ui/Layout';
import { useNow } from '../../../lib/use-now';
import { formatKoreaTime, joinFacts } from '../../facilities/format';
import { updateFilters, useFindStore } from '../find-store';
import { listVisitPresets, toKoreaInstant } from '../visit-times';

export function OpenAtOptions({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('find');
  const now = useNow();
  const openAt = useFindStore(({ filters }) => filters.openAt);
  const nextHour = (Math.floor(now.getTime() / HOUR_MS) + 1) * HOUR_MS;
  const initialInstant = new Date(openAt ?? nextHour);
  const [date, setDate] = useState(getKoreaDate(initialInstant));
  const [time, setTime] = useState(formatKoreaTime(initialInstant));
  const customInstant = toKoreaInstant(date, time);
  const isUpcoming = customInstant > now;

  const applyInstant = (instant: Date | null) => {
    updateFilters({ openAt: instant?.toISOString() ?? null });
    onDone();
  };

  return (
    <>
      <Column gap="none" role="radiogroup">
        <ChoiceRow
          role="radio"
          label={t('openAt.clear')}
          isChecked={!openAt}
          onPress={() => applyInstant(null)}
        />
        {listVisitPresets(now).map(({ name, instant }) => (
          <ChoiceRow
            key={name}
            role="radio"
            label={joinFacts([t(`openAt.${name}`), formatKoreaTime(instant)])}
            isChecked={openAt === instant.toISOString()}
            onPress={() => applyInstant(instant)}
          />
        ))}
      </Column>
      <Divider />
      <DateTimeField mode="date" label={t('openAt.date')} value={date} onChange={setDate} />
      <DateTimeField
        mode="time"
        label={t('openAt.time')}
        value={time}
        onChange={setTime}
        error={isUpcoming ? undefined : t('openAt.past')}
      />
      <Button
        label={t('openAt.apply')}
        isDisabled={!isUpcoming}
        onPress={() => applyInstant(customInstant)}
      />
    </>
  );
}
