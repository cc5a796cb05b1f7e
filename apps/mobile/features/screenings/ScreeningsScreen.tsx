import { SCREENINGS } from '@salpim/domain/facility';
import { getKoreaDate } from '@salpim/domain/korea-time';
import { listScreeningOffers } from '@salpim/domain/screening-programme';
import { SEXES } from '@salpim/domain/user';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Field } from '../../components/ui/Field';
import { Hero } from '../../components/ui/Hero';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { dialPhone } from '../../lib/links';
import { useNow } from '../../lib/use-now';
import { OfferBadge, ScreeningCard } from './ScreeningCard';
import { useScreeningForm } from './use-screening-form';

const NHIS_PHONE_NUMBER = '1577-1000';

export function ScreeningsScreen() {
  const { t } = useTranslation('screenings');
  const currentYear = Number(getKoreaDate(useNow()).slice(0, 4));
  const { profile, sex, setSex, yearFieldProps } = useScreeningForm(currentYear);
  return (
    <Screen
      title={t('title')}
      headerTone="brand"
      hero={
        <Hero tone="brand">
          <Text variant="title" role="heading">
            {t('heading')}
          </Text>
          <Text color="textMuted">{t('introduction')}</Text>
        </Hero>
      }
    >
      <Column gap="lg">
        <TextField
          label={t('birthYear')}
          placeholder={t('birthYearExample')}
          inputMode="numeric"
          enterKeyHint="done"
          {...yearFieldProps}
        />
        <Field label={t('sex')}>
          <Row role="radiogroup" aria-label={t('sex')} wrap>
            {SEXES.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={t(`sexes.${option}`)}
                isSelected={option === sex}
                onPress={() => {
                  setSex(option);
                  Keyboard.dismiss();
                }}
              />
            ))}
          </Row>
        </Field>
      </Column>
      {profile ? (
        <Section title={t('resultsTitle', { age: currentYear - profile.birthYear })}>
          {listScreeningOffers(profile, currentYear).map((offer) => (
            <ScreeningCard
              key={offer.screening}
              screening={offer.screening}
              badge={<OfferBadge offer={offer} currentYear={currentYear} />}
            />
          ))}
        </Section>
      ) : (
        <Section title={t('programmeTitle')}>
          {SCREENINGS.map((screening) => (
            <ScreeningCard key={screening} screening={screening} />
          ))}
        </Section>
      )}
      <Notice title={t('nhis.title')} message={t('nhis.message')}>
        <Button
          isCompact
          variant="outline"
          icon="call"
          label={t('nhis.call', { phoneNumber: NHIS_PHONE_NUMBER })}
          onPress={() => dialPhone(NHIS_PHONE_NUMBER)}
        />
      </Notice>
    </Screen>
  );
}
