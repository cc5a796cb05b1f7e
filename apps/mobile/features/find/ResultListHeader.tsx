import { useTranslation } from 'react-i18next';
import { Column } from '../../components/ui/Layout';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useLocationProblem } from './location';
import { LocationPrompt } from './LocationPrompt';
import { NoResults } from './NoResults';
import { ResultNotes } from './ResultNotes';
import { ResultSummary, type ResultViewProps } from './ResultSummary';
import { AreaRow } from './search/AreaRow';

export function ResultListHeader(props: ResultViewProps) {
  const { t } = useTranslation('find');
  const locationProblem = useLocationProblem();
  const { data } = props.results;
  const hasAreaChoices = !!data?.matchedAreas.length;
  return (
    <Column>
      <ResultSummary {...props} />
      {locationProblem && !hasAreaChoices && (
        <LocationPrompt problem={locationProblem} onEnterArea={props.onEnterArea} />
      )}
      <ResultNotes results={props.results} />
      {hasAreaChoices && (
        <Section title={t('chooseArea')}>
          <RowGroup>
            {data.matchedAreas.map((area, index) => (
              <AreaRow key={index} area={area} />
            ))}
          </RowGroup>
        </Section>
      )}
      {data?.items.length === 0 && !hasAreaChoices && <NoResults {...props} />}
      {!!data?.fartherItems.length && (
        <Text variant="subheading" role="heading">
          {t('results.farther')}
        </Text>
      )}
    </Column>
  );
}
